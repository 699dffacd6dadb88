// Verses and pages as they appear in stored state.
import * as v from 'valibot';
import { isPage, type Page } from './pages';
import { isVerseId, type VerseId } from './verses';

export const verseIdSchema = v.custom<VerseId>(isVerseId);
export const pageSchema = v.custom<Page>(isPage);
