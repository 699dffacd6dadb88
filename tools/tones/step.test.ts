import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toneFile, TONES } from '../../src/domain/reminders/sounds';
import { root } from '../lib/step';

test.each(TONES)('%s is audible PCM that ends in silence within the 30 s that iOS allows', (tone) => {
  const wav = readFileSync(join(root, 'generated/tones', toneFile(tone)));
  const samples = Array.from({ length: wav.readUInt32LE(40) / 2 }, (_, i) => wav.readInt16LE(44 + i * 2));
  const peak = (part) => part.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

  expect(wav.toString('latin1', 8, 16)).toBe('WAVEfmt ');
  expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
  expect(samples.length / wav.readUInt32LE(24)).toBeLessThan(30);
  expect(peak(samples)).toBeGreaterThan(20_000);
  expect(peak(samples)).toBeLessThan(32_767);
  expect(peak(samples.slice(-100))).toBeLessThan(50);
});
