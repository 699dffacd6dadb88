// `npm run publish-content`: publishes a folder of recordings, and says what went out.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { AudioItem } from '../src/domain/catalog/catalog';
import { root } from '../tools/lib/step';
import { runCommand, typedPath } from './cli';
import { publish } from './publisher/publish';

const USAGE = 'Usage: npm run publish-content -- <folder> [--out published]';
const LABELS = { lecture: 'lectures', series_ep: 'episodes', ilahija: 'ilahije' };
const LISTED = 20;

function countLines(audio: AudioItem[]): string[] {
  const counts = new Map<string, number>();
  for (const item of audio) {
    const what = item.kind === 'recitation' ? `surahs by ${item.reciter}` : LABELS[item.kind];
    const label = item.downloadable ? what : `${what}, online only`;
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => `${label}: ${count}`);
}

function printList(heading: string, lines: string[], most: number = LISTED): void {
  const rest = lines.length > most ? [`and ${lines.length - most} more`] : [];
  if (lines.length > 0) console.log([heading, ...lines.slice(0, most), ...rest].join('\n  '));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, help: { type: 'boolean' } },
  });
  const [folder, ...surplus] = positionals;
  if (values.help) return console.log(USAGE);
  if (!folder || surplus.length > 0) throw new Error(`${USAGE}\nPut a path with spaces in quotes.`);

  const out = values.out ? typedPath(values.out) : join(root, 'published');
  const { version, catalog, skipped, removed } = await publish(typedPath(folder), out);
  printList('Skipped, as they are no recordings:', skipped);
  printList(
    'No longer listed, as the folder lacks them:',
    removed.map((item) => (item.kind === 'recitation' ? `${item.title} by ${item.reciter}` : item.title)),
  );
  const contents = [`texts: ${catalog.content.length}`, ...countLines(catalog.audio)];
  printList(`Published version ${version} in ${out}`, contents, Infinity);
});
