// The bookmarked verses.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verseLabel, type VerseId } from '../../domain/quran/verses';
import {
  bookmarkAdded,
  bookmarkRemoved,
  selectBookmarkedVerses,
  selectBookmarks,
  selectBookmarksLoaded,
} from '../../state/bookmarks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { NothingSaved } from '../../ui/verse/NothingSaved';
import { SavedVerse } from '../../ui/verse/SavedVerse';
import { SavedVerses } from '../../ui/verse/SavedVerses';
import { UndoBar } from '../../ui/verse/UndoBar';

export function BookmarkList(): ReactElement {
  const { t } = useTranslation('saved');
  const dispatch = useAppDispatch();
  const bookmarks = useAppSelector(selectBookmarks);
  const verses = useAppSelector(selectBookmarkedVerses);
  const loaded = useAppSelector(selectBookmarksLoaded);
  const [removed, setRemoved] = useState<{ verse: VerseId; createdAt?: number }>();

  // Comparing the lists catches a removal made through the verse menu too.
  const [seen, setSeen] = useState({ verses, bookmarks });
  if (seen.bookmarks !== bookmarks) {
    const verse = seen.verses.find((former) => !(former in bookmarks));
    setRemoved(verse && { verse, createdAt: seen.bookmarks[verse] });
    setSeen({ verses, bookmarks });
  }

  return (
    <>
      <SavedVerses
        verses={verses}
        empty={<NothingSaved icon="bookmark-outline" message={t('empty')} loading={!loaded} />}
        renderVerse={(verse) => (
          <SavedVerse
            verse={verse}
            kind="bookmark"
            action={
              <IconButton
                icon="bookmark"
                label={t('bookmark.remove', { verse: verseLabel(verse) })}
                onPress={() => dispatch(bookmarkRemoved(verse))}
              />
            }
          />
        )}
      />
      {removed && (
        <UndoBar
          message={t('bookmark.removed', { verse: verseLabel(removed.verse) })}
          onUndo={() => dispatch(bookmarkAdded(removed.verse, removed.createdAt))}
          onClose={() => setRemoved(undefined)}
        />
      )}
    </>
  );
}
