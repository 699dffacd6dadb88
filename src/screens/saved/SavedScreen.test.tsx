import { screen } from '@testing-library/react-native';
import { renderApp } from '../../app/testing/renderApp';
import { memoryStorage } from '../../device/testing/memoryStorage';
import { verseAt } from '../../domain/quran/verses';
import { bookmarkAdded, selectBookmarks } from '../../state/bookmarks';
import { createCollection } from '../../state/collections';
import { saveNote } from '../../state/notes';
import { openSaved, openTab, press, type } from '../../ui/verse/testing/user';

const KURSI = verseAt(2, 255);

test('with nothing saved it says how to save a verse', async () => {
  await renderApp('/sacuvano');
  expect(await screen.findByText('Dugo pritisni ajet da ga sačuvaš.')).toBeOnTheScreen();
});

test('bookmarks stand in the mushaf’s order under their surahs, and a removal can be undone', async () => {
  const { store } = await openSaved(
    [KURSI, verseAt(1, 7), verseAt(2, 1)].map((verse) => bookmarkAdded(verse, 5)),
  );
  const ids = async () => (await screen.findAllByTestId(/^bookmark-/)).map((row) => row.props.testID);
  expect(await ids()).toEqual(['bookmark-1-7', 'bookmark-2-1', 'bookmark-2-255']);
  expect(screen.getByRole('heading', { name: '2. El-Bekare' })).toBeOnTheScreen();

  await press('Ukloni oznaku: El-Bekare, 255');
  expect(await ids()).toEqual(['bookmark-1-7', 'bookmark-2-1']);
  await press('Vrati');
  expect(await ids()).toContain('bookmark-2-255');
  expect(selectBookmarks(store.getState())[KURSI]).toBe(5);

  await press('Više radnji: El-Bekare, 255');
  await press('Ukloni oznaku$');
  expect(await ids()).not.toContain('bookmark-2-255');
  await press('Vrati');
  expect(await ids()).toContain('bookmark-2-255');
});

test('a long list draws only its first rows, and can be narrowed to a surah', async () => {
  await openSaved(Array.from({ length: 400 }, (_, index) => bookmarkAdded(index + 1)));
  expect((await screen.findAllByTestId(/^bookmark-/)).length).toBeLessThan(20);
  await press('El-Bekare');
  expect(screen.getAllByTestId(/^bookmark-/)[0].props.testID).toBe('bookmark-2-1');
});

test('a collection is made, renamed and deleted, and its verse keeps its note', async () => {
  await openSaved([saveNote(KURSI, 'Uvečer'), createCollection('Sabr', [KURSI])]);
  await openTab('Zbirke');
  await press('Nova zbirka');
  await type('Naziv zbirke', 'ž'.repeat(61));
  await press('Napravi');
  expect(screen.getByText('Naziv može imati najviše 60 znakova.')).toBeOnTheScreen();
  await type('Naziv zbirke', 'sabr ');
  await press('Napravi');
  expect(screen.getByText('Već imaš zbirku s tim nazivom.')).toBeOnTheScreen();
  await type('Naziv zbirke', 'Šukr');
  await press('Napravi');
  expect(await screen.findByText('Šukr')).toBeOnTheScreen();

  await press('Sabr');
  await press('Preimenuj');
  await type('Naziv zbirke', 'SABR');
  await press('Sačuvaj');
  await press('Obriši zbirku');
  expect(screen.getByText(/obrisati zbirku „SABR“/)).toBeOnTheScreen();
  await press('Obriši$');
  await openTab('Zbirke');
  expect(screen.queryByText('SABR')).toBeNull();
  await openTab('Bilješke');
  expect(await screen.findByText('Uvečer')).toBeOnTheScreen();
});

test.each(['nema', 'constructor'])('a link to the collection "%s" says that there is none', async (id) => {
  await renderApp(`/sacuvano/zbirka/${id}`);
  expect(await screen.findByText('Ova zbirka ne postoji ili je obrisana.')).toBeOnTheScreen();
});

test('bookmarks that are slow to load do not pass for none', async () => {
  const storage = memoryStorage();
  storage.before = (_operation, key) => key === 'bookmarks' && new Promise(() => {});
  await renderApp('/sacuvano', storage);
  expect(await screen.findByText(/se još učitavaju/)).toBeOnTheScreen();
  expect(await screen.findByText('Učitavanje…')).toBeOnTheScreen();
  expect(screen.queryByText(/Dugo pritisni/)).toBeNull();
});
