// Writes generated files as bundled assets, with a module through which the app finds them.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes `<moduleName>.ts`, whose `files` maps each key to a loader of its asset. */
export function writeAssetModule(outDir: string, moduleName: string, assets: Record<string, string>): void {
  const entries = Object.entries(assets).map(
    ([key, file]) => `  ${JSON.stringify(key)}: (): number => require('./${file}'),\n`,
  );
  writeFileSync(join(outDir, `${moduleName}.ts`), `export const files = {\n${entries.join('')}};\n`);
}

/** Writes each value as JSON to `<key>.data`, for `readDataFile` in the app. */
export function writeDataFiles(outDir: string, moduleName: string, values: Record<string, unknown>): void {
  for (const [key, value] of Object.entries(values)) {
    writeFileSync(join(outDir, `${key}.data`), JSON.stringify(value));
  }
  writeAssetModule(outDir, moduleName, Object.fromEntries(Object.keys(values).map((k) => [k, `${k}.data`])));
}
