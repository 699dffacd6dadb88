// The bar under a verse. A filled icon shows that the verse is marked.
import type { ReactElement } from 'react';
import { refOf, type VerseId } from '../../../domain/quran/verses';
import { reader } from '../../../locale/reader';
import { useAppDispatch } from '../../../state/hooks';
import { toggleBookmark } from '../../../state/verseMarks';
import { IconButton } from '../../../ui/IconButton';
import { VerseBar } from '../../../ui/quran/VerseBar';
import { useSession } from '../useSession';
import { useVerseMarks } from '../useVerseMarks';

export function VerseActions({ verse }: { verse: VerseId }): ReactElement {
  const session = useSession();
  const dispatch = useAppDispatch();
  const { bookmarked, noted, collected } = useVerseMarks(verse);
  // A page has up to 210 of these labels, too many to send through i18next's lookup.
  const label = (action: keyof typeof reader.actions): string =>
    `${reader.actions[action]}, ajet ${refOf(verse).ayah}`;
  const opens = (action: 'note' | 'collection' | 'share') => () => session.set({ menu: { verse, action } });
  return (
    <VerseBar verse={verse}>
      <IconButton icon="play-outline" label={label('play')} onPress={() => session.play(verse)} />
      <IconButton icon="share-social-outline" label={label('share')} onPress={opens('share')} />
      <IconButton
        icon={collected ? 'albums' : 'albums-outline'}
        label={label(collected ? 'collected' : 'collect')}
        onPress={opens('collection')}
      />
      <IconButton
        icon={noted ? 'document-text' : 'document-text-outline'}
        label={label(noted ? 'noted' : 'note')}
        onPress={opens('note')}
      />
      <IconButton
        icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
        label={label(bookmarked ? 'bookmarked' : 'bookmark')}
        onPress={() => dispatch(toggleBookmark(verse))}
      />
    </VerseBar>
  );
}
