// The bar under a verse. A filled icon shows that the verse is marked.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { refOf, type VerseId } from '../../../domain/quran/verses';
import { reader } from '../../../locale/reader';
import { useAppDispatch } from '../../../state/hooks';
import { toggleBookmark } from '../../../state/verseMarks';
import { Icon, type IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { VerseBar } from '../../../ui/quran/VerseBar';
import { TOUCH } from '../../../ui/theme/theme';
import { useSession } from '../useSession';
import { useVerseMarks } from '../useVerseMarks';

interface Props {
  verse: VerseId;
  /** Buttons cost several times what their icons do, so a page that is only passing by shows the icons. */
  live: boolean;
}

export function VerseActions({ verse, live }: Props): ReactElement {
  const session = useSession();
  const dispatch = useAppDispatch();
  const { bookmarked, noted, collected } = useVerseMarks(verse);

  const action = (icon: IconName, name: keyof typeof reader.actions, onPress: () => void): ReactElement =>
    live ? (
      // A page has up to 210 of these labels, too many to send through i18next's lookup.
      <IconButton
        icon={icon}
        label={`${reader.actions[name]}, ajet ${refOf(verse).ayah}`}
        onPress={onPress}
      />
    ) : (
      <Icon name={icon} style={styles.icon} />
    );
  const opens = (step: 'note' | 'collection' | 'share') => () =>
    session.set({ menu: { verse, action: step } });

  return (
    <VerseBar verse={verse}>
      {action('play-outline', 'play', () => session.play(verse))}
      {action('share-social-outline', 'share', opens('share'))}
      {action(
        collected ? 'albums' : 'albums-outline',
        collected ? 'collected' : 'collect',
        opens('collection'),
      )}
      {action(noted ? 'document-text' : 'document-text-outline', noted ? 'noted' : 'note', opens('note'))}
      {action(bookmarked ? 'bookmark' : 'bookmark-outline', bookmarked ? 'bookmarked' : 'bookmark', () =>
        dispatch(toggleBookmark(verse)),
      )}
    </VerseBar>
  );
}

const styles = StyleSheet.create({ icon: { width: TOUCH, textAlign: 'center' } });
