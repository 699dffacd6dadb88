// Reads one audio file: its duration, size and digest, or why it is broken.
import { parseBuffer, type IAudioMetadata } from 'music-metadata';
import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { toMilliseconds, type Sound } from '../items';

export interface Measured extends Sound {
  digest: string;
}

const MAX_FILE_BYTES = 1_000_000_000;
const MIN_SECONDS = 0.2;

/** The parser finds frames in any noise, but stumbles on the way. */
const isMp3 = ({ format, quality }: IAudioMetadata): boolean =>
  Boolean(format.codec?.endsWith('Layer 3')) &&
  quality.warnings.filter(({ message }) => message.startsWith('Parse error')).length <= 2;

/** The duration comes from the encoder's header, which outlives a broken download. It also states the size. */
function isCutShort(mp3: Buffer): boolean {
  return ['Xing', 'Info'].some((tag) => {
    const at = mp3.indexOf(`${tag}\0\0\0\x0f`);
    // The header sits at most 36 bytes into its frame.
    return at >= 0 && at + 16 <= mp3.length && mp3.length - at + 36 < mp3.readUInt32BE(at + 12) * 0.98;
  });
}

export async function measure(path: string): Promise<Measured> {
  const { size } = await stat(path);
  if (size === 0) throw new Error('the file is empty');
  if (size > MAX_FILE_BYTES) throw new Error('the file is over the limit of 1 GB');

  const data = await readFile(path);
  const mp3 = extname(path).toLowerCase() === '.mp3';
  const metadata = await parseBuffer(data, mp3 ? 'audio/mpeg' : 'audio/mp4', {
    duration: true,
    skipCovers: true,
  }).catch(() => undefined);
  const duration = metadata?.format.duration ?? 0;
  if (!metadata || !(duration >= MIN_SECONDS) || (mp3 && !isMp3(metadata))) {
    throw new Error(`the file is damaged, or is not ${mp3 ? 'MP3' : 'M4A'} audio`);
  }
  if (mp3 && isCutShort(data)) throw new Error('the file is cut short');
  return { durationSec: toMilliseconds(duration), bytes: data.length, digest: hash('sha256', data) };
}
