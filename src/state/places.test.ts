import { verseAt, verseKey } from '../domain/quran/verses';
import { modeChosen, placeMoved, placeOpened, selectMode, selectOpeningVerse, selectPlaces } from './places';
import { openStore } from './testing/openStore';

const open = (id, page, verse?) => placeOpened({ mode: 'read', id, page, verse });
const move = (id, verse) => placeMoved({ mode: 'read', id, verse });
const listed = (store, mode = 'read') =>
  selectPlaces(store.getState(), mode).map(({ verse }) => verseKey(verse));

async function after(...actions) {
  const opened = await openStore();
  actions.forEach(opened.store.dispatch);
  return opened;
}

test('reading advances one place, and a jump starts another', async () => {
  const { store } = await after(open('daily', 50), move('daily', verseAt(3, 10)));
  expect(listed(store)).toEqual(['3:10']);
  store.dispatch(open('friday', 293, verseAt(18, 1)));
  expect(listed(store)).toEqual(['18:1', '3:10']);
  store.dispatch(move('daily', verseAt(3, 11)));
  expect(listed(store)).toEqual(['3:11', '18:1']);
});

test("opening a place's page resumes it at its verse; any other page opens at its first", async () => {
  const { store } = await after(open('a', 50, verseAt(3, 7)), open('b', 1), open('c', 50));
  expect(listed(store)).toEqual(['3:7', '1:1']);
  const opening = (mode, page) => verseKey(selectOpeningVerse(store.getState(), mode, page));
  expect([opening('read', 50), opening('read', 51), opening('listen', 50)]).toEqual(['3:7', '3:10', '3:1']);
});

test('reading through the page of another place leaves that place where it is', async () => {
  const { store } = await after(
    open('a', 51, verseAt(3, 14)),
    open('b', 50),
    move('b', verseAt(3, 10)),
    move('b', verseAt(3, 16)),
  );
  expect(listed(store)).toEqual(['3:16', '3:14']);
});

test('five earlier places are kept, and the one unused for longest goes first', async () => {
  const opened = [2, 3, 4, 5, 6, 7].map((surah) =>
    placeMoved({ mode: 'read', id: `${surah}`, verse: verseAt(surah, 1) }),
  );
  const { store } = await after(...opened, move('2', verseAt(2, 2)), open('new', 1));
  expect(listed(store)).toEqual(['1:1', '2:2', '7:1', '6:1', '5:1', '4:1']);
});

test('Reading and Listening keep separate places, and both survive a restart', async () => {
  const { storage } = await after(
    open('a', 50, verseAt(3, 7)),
    placeOpened({ mode: 'listen', id: 'b', page: 50 }),
    placeMoved({ mode: 'listen', id: 'b', verse: verseAt(3, 10) }),
    modeChosen('listen'),
  );
  await new Promise(setImmediate); // A write waits for the one before it.
  const { store } = await openStore(storage);
  expect([listed(store), listed(store, 'listen')]).toEqual([['3:7'], ['3:10']]);
  expect(selectMode(store.getState())).toBe('listen');
});
