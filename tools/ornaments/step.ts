// Makes a font of the index's drawings. A glyph is one text node, where an SVG is a native view with a bitmap.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';
import type { Step } from '../lib/step';
import { drawings } from './drawings';

const EM = 1024;
const PRIVATE_USE = 0xe000;

export const step: Step = {
  inputs: ['tools/ornaments/*.ts', 'tools/mushaf/star.ts'],
  run(outDir) {
    const characters: Record<string, string> = {};
    const glyphs = Object.entries(drawings).map(([name, { side, path }], index) => {
      characters[name] = String.fromCodePoint(PRIVATE_USE + index);
      // A font's y axis points up.
      const outline = svgpath(path)
        .scale(EM / side, -EM / side)
        .translate(0, EM);
      return `<glyph glyph-name="${name}" unicode="${characters[name]}" d="${outline.toString()}"/>`;
    });
    const face = `<font-face font-family="Ornaments" units-per-em="${EM}" ascent="${EM}" descent="0"/>`;
    const font = `<svg><font id="Ornaments" horiz-adv-x="${EM}">${face}${glyphs.join('')}</font></svg>`;
    writeFileSync(join(outDir, 'ornaments.ttf'), svg2ttf(font, { ts: 0 }).buffer);
    writeFileSync(join(outDir, 'characters.json'), JSON.stringify(characters));
  },
};
