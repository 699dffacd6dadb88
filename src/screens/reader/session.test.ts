import * as fc from 'fast-check';
import { lastSound } from '../../device/testing/audio';
import { pageOf } from '../../domain/quran/pages';
import { verseAt, verseKey } from '../../domain/quran/verses';
import { openListening, settle } from '../../state/listening/testing/listening';
import { selectPlaces } from '../../state/places';
import { selectRecitedVerse } from '../../state/recitation';
import { createSession } from './session';

const reading = (page) => ({ page, mode: 'read' });

/** Enters the Reader as its screen does, and passes on each verse that the real player reaches. */
async function visit(entry) {
  const { store, run } = await openListening();
  const session = createSession(store, entry);
  session.savePlace();
  let last;
  store.subscribe(() => {
    const verse = selectRecitedVerse(store.getState());
    if (verse === last) return;
    last = verse;
    if (verse) session.recited(verse);
  });
  return {
    store,
    run,
    session,
    at: () => `${session.getState().mode} ${session.getState().page} ${verseKey(session.getState().verse)}`,
    places: (mode = 'read') => selectPlaces(store.getState(), mode).map(({ verse }) => verseKey(verse)),
    async play(surah, ayah) {
      session.play(verseAt(surah, ayah));
      await settle();
    },
  };
}

/** In a surah with a basmala, a verse's track has the verse's number. */
const hear = (ayah) => lastSound().reach(0.1, ayah);

describe('reading', () => {
  test('creating a session saves nothing; its screen then saves the page at once', async () => {
    const { store } = await openListening();
    const session = createSession(store, reading(50));
    expect(selectPlaces(store.getState(), 'read')).toEqual([]);
    session.savePlace();
    expect(selectPlaces(store.getState(), 'read')).toMatchObject([{ verse: verseAt(3, 1) }]);
  });

  test('scrolling, selecting and turning advance one place', async () => {
    const { session, places } = await visit(reading(50));
    session.scrolledTo(verseAt(3, 4));
    expect(places()).toEqual(['3:4']);
    session.select(verseAt(3, 10));
    expect(places()).toEqual(['3:10']);
    session.turnBy(1, 1);
    expect(places()).toEqual(['3:16']);
    expect(session.getState().selected).toBeUndefined();
  });

  test("a neighbouring page's scrolling is not the reader's", async () => {
    const { session, at, places } = await visit(reading(50));
    session.scrolledTo(verseAt(3, 12));
    expect([at(), places()]).toEqual(['read 50 3:1', ['3:1']]);
  });

  test('turning back one page returns to its verse; a page further back starts afresh', async () => {
    const { session, at } = await visit(reading(50));
    session.scrolledTo(verseAt(3, 7));
    [51, 50].forEach(session.turnTo);
    expect(at()).toBe('read 50 3:7');
    [51, 52, 51, 50].forEach(session.turnTo);
    expect(at()).toBe('read 50 3:1');
  });

  test.each([
    [1, -1, 1, 1],
    [604, 1, 1, 604],
    [2, -1, 2, 2],
    [603, 1, 2, 603],
    [49, 1, 2, 51],
    [50, 1, 2, 51],
    [50, -1, 2, 47],
  ])('from page %d, %d leaves of %d pages lead to page %d', async (from, leaves, pagesPerLeaf, to) => {
    const { session } = await visit(reading(from));
    session.turnBy(leaves, pagesPerLeaf);
    expect(session.getState().page).toBe(to);
  });

  test('a jump starts a place, and a jump back resumes the old one at its verse', async () => {
    const { session, at, places } = await visit(reading(50));
    session.scrolledTo(verseAt(3, 7));
    session.enter(reading(294));
    expect(places()).toEqual(['18:5', '3:7']);
    session.enter(reading(50));
    expect([at(), places()]).toEqual(['read 50 3:7', ['3:7', '18:5']]);
  });

  test('a look-up saves nothing until a page is turned, and then replaces no place', async () => {
    const { session, places } = await visit(reading(51));
    session.scrolledTo(verseAt(3, 14));
    session.enter({ verse: verseAt(3, 2) });
    session.scrolledTo(verseAt(3, 5));
    session.select(verseAt(3, 9));
    expect(places()).toEqual(['3:14']);
    session.turnTo(51);
    session.turnTo(52);
    expect(places()).toEqual(['3:16', '3:14']);
  });

  test('whatever is done, the current place is the verse on top, or is left alone by a look-up', async () => {
    const verse = fc.integer({ min: verseAt(2, 280), max: verseAt(3, 30) });
    const deed = fc.oneof(
      fc.tuple(fc.constant('enter'), verse.map(pageOf).map(reading)),
      fc.tuple(fc.constant('enter'), fc.record({ verse })),
      fc.tuple(fc.constantFrom('scrolledTo', 'select'), verse),
      fc.tuple(fc.constant('turnBy'), fc.constantFrom(1, -1), fc.constantFrom(1, 2)),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(deed, { maxLength: 30, size: 'max' }), async (deeds) => {
        const { session, places } = await visit(reading(50));
        for (const [name, ...values] of deeds) {
          const before = places();
          session[name](...values);
          const state = session.getState();
          expect(pageOf(state.verse)).toBe(state.page);
          if (state.placeId) expect(places()[0]).toBe(verseKey(state.verse));
          else expect(places()).toEqual(before);
        }
      }),
      { seed: 604, numRuns: 50 },
    );
  });
});

describe('with the recitation', () => {
  test('following it turns the pages and moves Listening, never Reading', async () => {
    const { session, at, places, play } = await visit(reading(2));
    session.scrolledTo(verseAt(2, 3));
    await play(2, 4);
    expect(at()).toBe('listen 2 2:4');
    [5, 6, 7].forEach(hear);
    expect(at()).toBe('listen 3 2:7');
    session.scrolledTo(verseAt(2, 9));
    hear(8);
    expect([places(), places('listen')]).toEqual([['2:3'], ['2:8']]);
  });

  test('one that plays elsewhere does not move someone who is reading', async () => {
    const { run, at, places } = await visit(reading(50));
    await run((engine) => engine.recite(verseAt(2, 4)));
    hear(5);
    expect([at(), places(), places('listen')]).toEqual(['read 50 3:1', ['3:1'], ['2:5']]);
  });

  test('once it is closed, turning the page is reading again', async () => {
    const { session, run, at, places, play } = await visit(reading(2));
    await play(2, 4);
    await run((engine) => engine.close());
    session.turnTo(3);
    expect([at(), places()[0], places('listen')]).toEqual(['read 3 2:6', '2:6', ['2:4']]);
  });

  test('once it is closed, scrolling is reading again too', async () => {
    const { session, run, places, play } = await visit(reading(2));
    await play(2, 2);
    await run((engine) => engine.close());
    session.scrolledTo(verseAt(2, 5));
    expect([places()[0], places('listen')]).toEqual(['2:5', ['2:2']]);
  });

  test('a verse without a recording leaves the user reading, whatever else is playing', async () => {
    const { run, at, places, play } = await visit(reading(50));
    await run((engine) => engine.recite(verseAt(2, 4)));
    await play(3, 2);
    hear(5);
    expect([at(), places()]).toEqual(['read 50 3:1', ['3:1']]);
  });

  test("the player's jump to another surah keeps the earlier Listening place", async () => {
    const { run, at, places, play } = await visit(reading(2));
    await play(2, 4);
    await run((engine) => engine.recite(verseAt(13, 1)));
    hear(2);
    expect([at(), places('listen')]).toEqual(['listen 249 13:2', ['13:2', '2:4']]);
  });
});
