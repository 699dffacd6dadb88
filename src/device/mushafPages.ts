// The bundled page images, and where each verse lies on them.
import { files as boxes } from '../../generated/mushaf/boxes';
import { files as images } from '../../generated/mushaf/images';
import type { BoxesPart } from '../domain/quran/mushaf';
import type { Page } from '../domain/quran/pages';
import { createParts } from './parts';

export const pageImage = (page: Page): number => images[String(page) as keyof typeof images]();

export const boxParts = createParts<BoxesPart>((index) => boxes[`boxes${index}` as keyof typeof boxes]());
