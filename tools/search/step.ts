// Writes the search's folded texts and its keys for names, so that the app indexes nothing.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCorpus, type Corpus, type TextIndex } from '../../src/domain/search/corpus';
import { foldText, type Language } from '../../src/domain/search/languages';
import { joined } from '../../src/domain/search/nameKeys';
import { skeletonOf } from '../../src/domain/text/foldArabic';
import { writeDataFiles } from '../lib/dataFiles';
import type { Step } from '../lib/step';
import { readArabic, readBosnian, readModernSpelling, sourceFiles } from '../quran/sources';
import { prepareNames } from './names';

/** Nouns that Tanzil's modern spelling leaves with the mushaf's open ta, where people type ta marbuta. */
const OPEN_TA = /(?<=^|\s)([وفبل]?(?:رحم|نعم|امرأ|سن|لعن|معصي|شجر|قر|جن|فطر|بقي|ابن|كلم))ت(?=\s|$)/g;

const corpusOf = (language: Language, verses: string[]): Corpus =>
  buildCorpus(
    verses.map((verse) => foldText(language, verse)),
    ' ',
  );

export const step: Step = {
  inputs: [
    'tools/{search,quran}/*',
    'src/domain/text/*',
    'src/domain/search/{corpus,languages,nameKeys}.ts',
    ...Object.values(sourceFiles),
  ],
  run(outDir) {
    const bosnian = readBosnian();
    const arabic = readArabic();
    const modern = readModernSpelling().map((verse) => verse.replace(OPEN_TA, '$1ة'));
    const skeletons = arabic.map((verse) => joined(skeletonOf(foldText('arabic', verse))));
    const indexes: Record<Language, TextIndex> = {
      bosnian: { verses: bosnian, spellings: [corpusOf('bosnian', bosnian)] },
      arabic: {
        verses: arabic,
        spellings: [corpusOf('arabic', arabic), corpusOf('arabic', modern)],
        skeleton: buildCorpus(skeletons, ''),
      },
    };
    writeDataFiles(outDir, 'texts', indexes);
    writeFileSync(join(outDir, 'names.json'), JSON.stringify(prepareNames()));
  },
};
