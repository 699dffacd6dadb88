import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../app/testing/renderApp';
import { lastSound } from '../../device/testing/audio';
import { verseAt } from '../../domain/quran/verses';
import { progressSaved } from '../../state/listening/progress';
import { catalog, publish, talk } from '../../state/listening/testing/listening';
import { reciteFrom } from '../../state/recitation';

// Lists and the navigator update on timers, which would otherwise fire between a test's steps.
beforeEach(() => jest.useFakeTimers());

test('a library with no recordings says so', async () => {
  publish({ ...catalog, series: [], audio: [] });
  await renderApp('/slusaj');
  expect(await screen.findByText(/još nema snimaka/)).toBeTruthy();
});

test('of 5,000 lectures only a screenful is drawn, none is read from storage, and the last can be found', async () => {
  publish({ ...catalog, audio: Array.from({ length: 5000 }, (_, index) => talk(`t-${index + 1}`)) });
  const { storage } = await renderApp('/slusaj');
  const shelf = await screen.findByText('Predavanja');
  storage.before = jest.fn();
  await fireEvent.press(shelf);
  expect((await screen.findAllByText(/^Probni zvuk t-/)).length).toBeLessThan(60);
  expect(storage.before).not.toHaveBeenCalled();

  await fireEvent.changeText(screen.getByTestId('library-search'), '5000');
  await fireEvent.press(await screen.findByText('Probni zvuk t-5000'));
  await screen.findByTestId('audio-bar');
  await act(() => lastSound().reach(75));
  expect(screen.getByText('1:15')).toBeTruthy();
});

test('the audio bar says when a surah has no recording', async () => {
  const { store } = await renderApp('/slusaj');
  await screen.findByTestId('audio-a-1');
  await act(() => store.dispatch(reciteFrom(verseAt(3, 1))));
  expect(await screen.findByText('Za ovu suru još nema snimka učenja.')).toBeTruthy();
});

test('a finished series is played again from its very start', async () => {
  const { store } = await renderApp('/slusaj/serijal/series');
  await act(async () => {
    for (const id of ['e1', 'e2', 'e3'])
      store.dispatch(progressSaved({ id, positionSec: 1150, durationSec: 1200 }));
  });
  await fireEvent.press(await screen.findByText('Slušaj od početka'));
  await screen.findByTestId('audio-bar');
  expect(lastSound().source).toMatchObject({ uris: ['/audio/e1.mp3'], start: { offsetSec: 0 } });
});
