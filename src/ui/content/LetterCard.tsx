// A letter of the primer: its name, its four forms in reading order, and its sound.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Block } from '../../domain/catalog/content';
import { ArabicText } from '../ArabicText';
import { Card } from '../Card';
import { Text } from '../Text';
import { themedStyles } from '../theme/theme';

const FORMS = ['isolated', 'initial', 'medial', 'final'] as const;

export function LetterCard({ letter }: { letter: Extract<Block, { kind: 'letter' }> }): ReactElement {
  const { t } = useTranslation('dhikr');
  const styles = useStyles();
  return (
    <Card>
      <Text role="heading" aria-level={3} size="title">
        {letter.name}
      </Text>
      <View style={styles.forms}>
        {FORMS.map((form) => (
          <View key={form} style={styles.form}>
            <ArabicText size={32} maxFontSizeMultiplier={1.2} style={styles.glyph}>
              {letter.forms[form]}
            </ArabicText>
            <Text size="caption" tone="soft" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`item.forms.${form}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text>{letter.sound}</Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  forms: { flexDirection: 'row-reverse', gap: 6 },
  form: { flex: 1, paddingBottom: 6, borderRadius: 10, backgroundColor: palette.well },
  glyph: { textAlign: 'center' },
}));
