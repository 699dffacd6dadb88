// One verse on the page image: its highlight, its marks, and its element for screen readers.
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import type { VerseText } from '../../../device/quranText';
import type { VerseBox } from '../../../domain/quran/mushaf';
import { verseKey, verseLabel, type VerseId } from '../../../domain/quran/verses';
import { reader } from '../../../locale/reader';
import { Icon } from '../../../ui/Icon';
import { themedStyles, usePalette } from '../../../ui/theme/theme';
import { useHighlighted } from '../useHighlighted';
import { useSession } from '../useSession';
import { useVerseMarks } from '../useVerseMarks';

interface Props {
  verse: VerseId;
  boxes: VerseBox[];
  /** From the image's pixels to the screen's. */
  scale: number;
  /** What a screen reader says after the verse's name. */
  spoken: VerseText['arabic' | 'bosnian'] | undefined;
}

const accessibilityActions = [{ name: 'activate' }, { name: 'menu', label: reader.verseMenu }];

export const VerseArea = memo(function VerseArea({ verse, boxes, scale, spoken }: Props): ReactElement {
  const styles = useStyles();
  const { accentInk } = usePalette();
  const session = useSession();
  const highlighted = useHighlighted(verse);
  const { bookmarked, noted, collected } = useVerseMarks(verse);
  const marks = [bookmarked && 'bookmark', noted && 'document-text', collected && 'albums'] as const;

  const placed = ({ x, y, width, height }: VerseBox): ViewStyle => ({
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  });
  const openMenu = (): void => session.set({ menu: { verse } });
  const tap = (): void => session.tap(verse);

  return (
    <>
      {boxes.map((box, line) => (
        <View
          key={line}
          testID={`${highlighted ? 'highlight' : 'box'}-${verseKey(verse, '-')}`}
          style={[styles.box, placed(box), highlighted && styles.highlighted]}
        >
          {line === boxes.length - 1 && marks.some(Boolean) && (
            <View style={styles.marks}>
              {marks.map(
                (name) => name && <Icon key={name} name={name} size={36 * scale} color={accentInk} />,
              )}
            </View>
          )}
          {line === 0 && (
            // A verse is one element, however many lines it has.
            <Pressable
              role="button"
              aria-label={`${verseLabel(verse)}. ${spoken ?? ''}`}
              accessibilityActions={accessibilityActions}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'menu' ? openMenu() : tap()
              }
              onPress={tap}
              onLongPress={openMenu}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  box: { position: 'absolute' },
  highlighted: { borderRadius: 5, backgroundColor: palette.highlight },
  // In the gap above the rosette, which ends the verse at the left.
  marks: { flexDirection: 'row', marginTop: -5, marginLeft: 4 },
}));
