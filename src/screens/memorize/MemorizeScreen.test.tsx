import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../app/testing/renderApp';
import { readLocalCatalog } from '../../device/catalogSource';
import { lastSound, sounds } from '../../device/testing/audio';
import { findSurah, verseAt } from '../../domain/quran/verses';
import { planHifz } from '../../state/goals';
import { openTab, press } from '../../ui/verse/testing/user';

jest.mock('../../device/catalogSource');

const recitationOf = (surah) => ({
  id: `recitation-${surah}`,
  kind: 'recitation',
  seriesId: null,
  reciterId: 'tones',
  reciter: 'Tonovi',
  surah,
  url: `https://host.test/${surah}/all.m3u`,
  basmalaSec: 2,
  verseSec: Array(findSurah(surah).length).fill(2),
});

async function openSession(surah, ayah, target) {
  sounds.length = 0;
  const catalog = { content: [], series: [], audio: [13, 14, 112].map(recitationOf) };
  jest.mocked(readLocalCatalog).mockResolvedValue({ version: 1, catalog });
  const app = await renderApp('/ciljevi/hifz');
  await act(async () => app.store.dispatch(planHifz({ target, place: verseAt(surah, ayah) })));
  return app;
}

async function play() {
  const earlier = sounds.length;
  await press('Pusti');
  await waitFor(() => expect(sounds).toHaveLength(earlier + 1));
}

async function heard() {
  await play();
  const files = await act(async () => lastSound().playToEnd());
  expect(await screen.findByText('Pusti')).toBeOnTheScreen();
  return files.map((file) => file.slice(-10, -4));
}

test('112:1 repeats three times with no basmala between', async () => {
  await openSession(112, 1, 1);
  expect(await heard()).toEqual(['112001', '112001', '112001']);
});

test('13:43 repeats three times, and stops before 14:1', async () => {
  await openSession(13, 43, 1);
  expect(await heard()).toEqual(['013043', '013043', '013043']);
  expect(sounds).toMatchObject([{ closed: true }]);
});

test('Listen repeats each verse as often as chosen, and Link plays the chain across a surah end', async () => {
  await openSession(13, 43, 2);
  await fireEvent(await screen.findByTestId('memorize-repeats'), 'valueChange', 2);
  expect(await heard()).toEqual(['013043', '013043', '014001', '014001']);
  await press('Dalje');
  expect(await heard()).toEqual(['013043', '014001']);
});

test.each(['Dalje', 'Pregled sure', 'Zaustavi'])('"%s" stops the recitation', async (button) => {
  await openSession(112, 1, 2);
  await play();
  await press(button);
  await waitFor(() => expect(lastSound().closed).toBe(true));
});

test('with no recording it says so and goes on, and a restart resumes at the step', async () => {
  const { storage, unmount } = await openSession(2, 1, 3);
  await press('Pusti');
  expect(await screen.findByText(/nema snimka/)).toBeOnTheScreen();
  await press('Dalje');
  await unmount();
  await renderApp('/ciljevi/hifz', storage);
  expect(await screen.findByRole('tab', { name: 'Poveži' })).toBeSelected();
});

test('on iOS, which cannot blur, a verse is hidden from sight and screen readers until it is tapped', async () => {
  await openSession(112, 1, 2);
  await openTab('Sjeti se');
  expect(screen.queryByTestId('memorize-112-1')).toBeNull();
  expect(screen.getByTestId('memorize-112-1', { includeHiddenElements: true })).toHaveStyle({ opacity: 0 });
  await press('Otkrij ajet: .*, 1');
  expect(screen.getByTestId('memorize-112-1')).toBeVisible();
  expect(screen.queryByTestId('memorize-112-2')).toBeNull();
});
