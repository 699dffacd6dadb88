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

  const opens = (step: 'note' | 'collection' | 'share') => () =>
    session.set({ menu: { verse, action: step } });
  const actions: [icon: IconName, name: keyof typeof reader.actions, onPress: () => void][] = [
    ['play-outline', 'play', () => session.play(verse)],
    ['share-social-outline', 'share', opens('share')],
    [collected ? 'albums' : 'albums-outline', collected ? 'collected' : 'collect', opens('collection')],
    [noted ? 'document-text' : 'document-text-outline', noted ? 'noted' : 'note', opens('note')],
    [
      bookmarked ? 'bookmark' : 'bookmark-outline',
      bookmarked ? 'bookmarked' : 'bookmark',
      () => dispatch(toggleBookmark(verse)),
    ],
  ];

  return (
    <VerseBar verse={verse}>
      {live ? (
        actions.map(([icon, name, onPress], index) => (
          // A page has up to 210 of these labels, too many to send through i18next's lookup.
          <IconButton
            key={index}
            icon={icon}
            label={`${reader.actions[name]}, ajet ${refOf(verse).ayah}`}
            onPress={onPress}
          />
        ))
      ) : (
        <Icon name={actions.map(([icon]) => icon)} style={styles.icons} />
      )}
    </VerseBar>
  );
}

// An icon is half as wide as its button, so the icons stand where the buttons will.
const styles = StyleSheet.create({ icons: { paddingRight: TOUCH / 4 } });
