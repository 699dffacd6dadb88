// Writes the list of cities and the takvim's tables.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import type { City } from '../../src/domain/prayer/cities';
import { COUNTRIES } from '../../src/locale/countries';
import type { Step } from '../lib/step';
import { placeDifferences, sarajevoTable, takvimPlaces } from './takvim';

const text = v.pipe(v.string(), v.nonEmpty());
const degrees = v.pipe(v.string(), v.decimal(), v.transform(Number));
const countryCode = v.picklist(Object.keys(COUNTRIES) as City['country'][]);
const columns = v.tupleWithRest([text, text, countryCode, degrees, degrees, text, v.string()], text);

function readCities(): City[] {
  const lines = readFileSync(join(__dirname, 'cities.csv'), 'utf8').split(/\r?\n/);
  const [, ...rows] = lines.filter((line) => line !== '' && !line.startsWith('#'));
  return rows.map((row) => {
    const [id, name, country, lat, lon, tz, aliases, ...districts] = v.parse(columns, row.split(','));
    const takvim = takvimPlaces.indexOf(name);
    return {
      id,
      name,
      country,
      lat,
      lon,
      tz,
      ...(aliases !== '' && { aliases: aliases.split('|') }),
      ...(districts.length > 0 && { districts }),
      ...(takvim >= 0 && { takvim }),
    };
  });
}

export const step: Step = {
  inputs: ['tools/prayer/*', 'node_modules/{adhan,@kmaslesa/vaktija}/package.json'],
  run(outDir) {
    const cities = readCities();
    const sarajevo = sarajevoTable(cities.find(({ id }) => id === 'sarajevo')!);
    writeFileSync(join(outDir, 'cities.json'), JSON.stringify(cities));
    writeFileSync(join(outDir, 'takvim.json'), JSON.stringify({ sarajevo, differences: placeDifferences() }));
  },
};
