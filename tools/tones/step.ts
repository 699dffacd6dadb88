// Synthesises the reminders' tones as 16-bit PCM WAV files, which both platforms play in notifications.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toneFile, TONES, type Tone } from '../../src/domain/reminders/sounds';
import type { Step } from '../lib/step';

const RATE = 22_050;
const PEAK = 0.85 * 0x7fff;

interface Score {
  seconds: number;
  /** Overtones of every note: a multiple of its pitch, and a share of its loudness. */
  partials: [number, number][];
  /** Seconds in which a note fades to about a third. */
  decay: number;
  /** Start in seconds, pitch in hertz. */
  notes: [number, number][];
}

// prettier-ignore
const scores: Record<Tone, Score> = {
  zvono: {
    seconds: 4,
    partials: [[1, 1], [2.76, 0.35], [5.4, 0.12]],
    decay: 0.7,
    notes: [[0, 659.26], [1.1, 659.26]],
  },
  melodija: {
    seconds: 4,
    partials: [[1, 1], [2, 0.3], [3, 0.1]],
    decay: 0.45,
    notes: [[0, 587.33], [0.35, 622.25], [0.7, 739.99], [1.05, 783.99], [1.6, 880]],
  },
};

function levelAt({ seconds, partials, decay, notes }: Score, time: number): number {
  let level = 0;
  for (const [start, pitch] of notes) {
    const age = time - start;
    if (age < 0) continue;
    for (const [multiple, share] of partials) {
      const envelope = Math.min(age / 0.008, 1) * Math.exp((-age * Math.sqrt(multiple)) / decay);
      level += share * envelope * Math.sin(2 * Math.PI * pitch * multiple * age);
    }
  }
  // A sound that is cut off clicks.
  return level * Math.min((seconds - time) / 0.2, 1);
}

function toWav(levels: number[]): Buffer {
  const loudest = levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  const wav = Buffer.alloc(44 + levels.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // mono
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28); // bytes per second
  wav.writeUInt16LE(2, 32); // bytes per frame
  wav.writeUInt16LE(16, 34); // bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(levels.length * 2, 40);
  levels.forEach((level, index) => wav.writeInt16LE(Math.round((level / loudest) * PEAK), 44 + index * 2));
  return wav;
}

export const step: Step = {
  inputs: ['tools/tones/*', 'src/domain/reminders/sounds.ts'],
  run(outDir) {
    for (const tone of TONES) {
      const score = scores[tone];
      const levels = Array.from({ length: score.seconds * RATE }, (_, index) => levelAt(score, index / RATE));
      writeFileSync(join(outDir, toneFile(tone)), toWav(levels));
    }
  },
};
