// A verse to recall: neither eyes nor a screen reader can read it until it is tapped.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { verseKey, verseLabel, type VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { VerseBar } from '../../ui/quran/VerseBar';
import { VerseQuote } from '../../ui/quran/VerseQuote';
import { themedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

// React Native ignores the blur filter on iOS and before Android 12, which would leave the text readable.
const CAN_BLUR = Platform.OS === 'web' || (Platform.OS === 'android' && Platform.Version >= 31);
const BLUR_PER_POINT = 0.36;

export function VeiledVerse({ verse }: { verse: VerseId }): ReactElement {
  const { t } = useTranslation('goals');
  const styles = useStyles();
  const [veiled, setVeiled] = useState(true);
  const { fontScale } = useWindowDimensions();
  const size = useAppSelector((state) => selectReadingSettings(state).arabicSize) * fontScale;
  const veil = CAN_BLUR ? { filter: `blur(${Math.ceil(size * BLUR_PER_POINT)}px)` } : styles.invisible;
  const name = { verse: verseLabel(verse) };
  return (
    <View style={styles.verse}>
      <View>
        <View aria-hidden={veiled} testID={`memorize-${verseKey(verse, '-')}`} style={veiled && veil}>
          <VerseQuote verse={verse} shown="arabic" />
        </View>
        {veiled && (
          <Touchable
            aria-label={t('session.reveal', name)}
            onPress={() => setVeiled(false)}
            style={[StyleSheet.absoluteFill, styles.cover]}
          >
            {!CAN_BLUR && <View style={styles.haze} />}
            <Icon name="eye-outline" size={26} />
          </Touchable>
        )}
      </View>
      <VerseBar verse={verse}>
        {!veiled && (
          <IconButton
            icon="eye-off-outline"
            label={t('session.hide', name)}
            onPress={() => setVeiled(true)}
          />
        )}
      </VerseBar>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  verse: { gap: 8 },
  invisible: { opacity: 0 },
  cover: { alignItems: 'center' },
  haze: {
    position: 'absolute',
    inset: 18,
    borderRadius: 10,
    backgroundColor: palette.line,
    boxShadow: `0 0 12px 10px ${palette.line}`,
  },
}));
