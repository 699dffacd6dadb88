// One visit to the Reader: where it stands, and what each move does to the saved places.
import { nanoid } from '@reduxjs/toolkit';
import { pageOf, pageRange, toPage, type Page } from '../../domain/quran/pages';
import type { VerseId } from '../../domain/quran/verses';
import { placeMoved, placeOpened, selectOpeningVerse, selectPlaces, type Mode } from '../../state/places';
import { reciteFrom, selectRecitedVerse } from '../../state/recitation';
import type { AppStore } from '../../state/types';
import type { VerseMenuProps } from '../../ui/verse/VerseMenu';
import type { Entry } from './entry';

export interface SessionState {
  mode: Mode;
  /** The place that this visit advances. A look-up has none. */
  placeId: string | undefined;
  page: Page;
  /** The verse on top. */
  verse: VerseId;
  /** A new object each time that the page has to bring a verse into view. */
  sought: { verse: VerseId } | undefined;
  selected: VerseId | undefined;
  /** Whether the mushaf shows the selected verse's panel. */
  explained: boolean;
  menu: Pick<VerseMenuProps, 'verse' | 'action'> | undefined;
  /** Whether the reader has stayed on the page, scrolled it or opened it on purpose. */
  rested: boolean;
  barsHidden: boolean;
  zoomed: boolean;
}

export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Changes what is shown, and leaves the place alone. */
  set(
    changes: Partial<
      Pick<SessionState, 'selected' | 'explained' | 'menu' | 'rested' | 'barsHidden' | 'zoomed'>
    >,
  ): void;
  /** The verse at which a page opens: where it was left, or else its first. */
  topOf(page: Page): VerseId;
  /** Makes where the session stands the current place, unless it is a look-up. */
  savePlace(): void;
  /** A jump, by link or slider. */
  enter(entry: Entry): void;
  /** Does nothing past either end of the mushaf. */
  turnTo(page: number): void;
  turnBy(leaves: number, pagesPerLeaf: number): void;
  /** The pager has moved. */
  slid(): void;
  /** Milliseconds since it last did. */
  stillFor(): number;
  scrolledTo(verse: VerseId): void;
  select(verse: VerseId): void;
  /** A tap on a verse of the mushaf selects it, and a second one lets go. */
  tap(verse: VerseId): void;
  /** A tap beside the mushaf's text lets go of the selected verse, and hides or shows the bars. */
  tapOutside(): void;
  play(verse: VerseId): void;
  /** The recitation has reached a verse. */
  recited(verse: VerseId): void;
}

type Position = Omit<SessionState, 'menu' | 'rested' | 'barsHidden' | 'zoomed'>;

function positionAt(store: AppStore, entry: Entry): Position {
  if ('verse' in entry) {
    const { verse } = entry;
    return {
      mode: 'read',
      placeId: undefined,
      page: pageOf(verse),
      verse,
      sought: { verse },
      selected: verse,
      explained: true,
    };
  }
  const verse = selectOpeningVerse(store.getState(), entry.mode, entry.page);
  return { ...entry, placeId: nanoid(), verse, sought: { verse }, selected: undefined, explained: false };
}

/** Creating it saves nothing, so it can happen in a render; `savePlace` then does. */
export function createSession(store: AppStore, first: Entry): Session {
  let state: SessionState = {
    ...positionAt(store, first),
    menu: undefined,
    rested: true,
    barsHidden: false,
    zoomed: false,
  };
  let enteredMode = state.mode;
  /** The verse that "play from here" asked for, until the player reaches it. */
  let awaited: VerseId | undefined;
  /** Where the reading stood when "play from here" took over. */
  let interrupted: Pick<SessionState, 'page' | 'placeId'> | undefined;
  let slidAt = -Infinity;
  const tops = new Map<Page, VerseId>();
  const listeners = new Set<() => void>();

  function set(changes: Partial<SessionState>): void {
    if (changes.page !== undefined && changes.page !== state.page) {
      // Only the neighbours keep their scroll position; a page further away starts afresh.
      tops.set(state.page, state.verse);
      for (const page of tops.keys()) if (Math.abs(page - changes.page) > 1) tops.delete(page);
      changes = { selected: undefined, zoomed: false, sought: undefined, rested: false, ...changes };
    }
    state = { ...state, ...changes, ...(changes.sought && { rested: true }) };
    for (const listener of listeners) listener();
  }

  function open(position: Position, verse?: VerseId): void {
    const { mode, placeId: id, page } = position;
    if (id) store.dispatch(placeOpened({ mode, id, page, verse }));
    set(position);
  }

  function moveTo(verse: VerseId, changes: Partial<SessionState> = {}): void {
    const page = pageOf(verse);
    const turned = page !== state.page;
    let { mode, placeId } = state;
    // After "play from here" has been stopped, moving on is reading again.
    if (mode !== enteredMode && !selectRecitedVerse(store.getState())) {
      mode = enteredMode;
      placeId = interrupted?.page === state.page ? interrupted.placeId : interrupted?.placeId && nanoid();
    }
    // As a move, not an opening: browsing from a look-up must not replace a place on this page.
    if (turned) placeId ??= nanoid();
    if (placeId && (verse !== state.verse || placeId !== state.placeId))
      store.dispatch(placeMoved({ mode, id: placeId, verse }));
    set({ ...changes, mode, placeId, page, verse });
  }

  const topOf = (page: Page): VerseId =>
    page === state.page ? state.verse : (tops.get(page) ?? pageRange(page).first);

  function turnTo(number: number): void {
    const page = toPage(number);
    if (page && page !== state.page) moveTo(topOf(page));
  }

  const select = (verse: VerseId): void =>
    moveTo(verse, { selected: verse, explained: true, sought: { verse } });

  function recited(verse: VerseId): void {
    if (verse === awaited && state.mode === 'read') {
      interrupted = state;
      const position = positionAt(store, { page: pageOf(verse), mode: 'listen' });
      open({ ...position, verse, sought: { verse } }, verse);
    } else if (state.mode === 'listen') {
      // On a jump the player has started a place of its own, and the one that was followed stays behind.
      const [heard] = selectPlaces(store.getState(), 'listen');
      if (heard?.verse === verse) state = { ...state, placeId: heard.id };
      moveTo(verse, { sought: { verse }, ...(state.selected && { selected: verse }) });
    }
    if (verse === awaited) awaited = undefined;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set,
    topOf,
    savePlace() {
      const { mode, placeId: id, page } = state;
      if (id) store.dispatch(placeOpened({ mode, id, page }));
    },
    enter(entry) {
      const position = positionAt(store, entry);
      enteredMode = position.mode;
      open(position);
    },
    turnTo,
    turnBy: (leaves, pagesPerLeaf) =>
      turnTo(state.page - ((state.page - 1) % pagesPerLeaf) + leaves * pagesPerLeaf),
    slid: () => void (slidAt = performance.now()),
    stillFor: () => performance.now() - slidAt,
    scrolledTo(verse) {
      if (pageOf(verse) === state.page && (verse !== state.verse || !state.rested))
        moveTo(verse, { rested: true });
    },
    select,
    tap: (verse) =>
      state.selected === verse && state.explained ? set({ selected: undefined }) : select(verse),
    tapOutside: () => set({ selected: undefined, barsHidden: !state.barsHidden }),
    play(verse) {
      // The mode changes only once something plays: with no recording, the user is still reading.
      awaited = verse;
      store.dispatch(reciteFrom(verse));
      if (awaited && selectRecitedVerse(store.getState()) === verse) recited(verse);
    },
    recited,
  };
}
