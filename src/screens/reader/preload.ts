// Fetches what the Reader's first render needs, so that it draws once instead of once per arrival.
import { textParts } from '../../device/quranText';
import { pageOf } from '../../domain/quran/pages';
import { partOfPage } from '../../domain/quran/textParts';
import { selectReadingSettings } from '../../state/readingSettings';
import type { RootState } from '../../state/types';
import type { ReaderParams } from '../../ui/routes';
import { readEntry, readView } from './entry';
import { MushafView } from './mushaf/deferredView';

export async function preloadReader(state: RootState, params: ReaderParams): Promise<void> {
  const entry = readEntry(params);
  if ('problem' in entry) return;
  const view = readView(params) ?? selectReadingSettings(state).view;
  const page = 'page' in entry ? entry.page : pageOf(entry.verse);
  await (view === 'mushaf' ? MushafView.preload() : textParts.load(partOfPage(page)));
}

/** For an app that started elsewhere: has the user's view ready before the first tap. */
export async function preloadView(state: RootState): Promise<void> {
  if (selectReadingSettings(state).view === 'mushaf') await MushafView.preload();
}
