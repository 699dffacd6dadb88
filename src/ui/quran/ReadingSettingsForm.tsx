// The reading settings, shown over the Reader and in Settings.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { verseAt } from '../../domain/quran/verses';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  ACCENTS,
  ARABIC_SIZES,
  readingSettingsChanged,
  selectReadingSettings,
  THEMES,
  TRANSLATION_SIZES,
  type ReadingSettings,
} from '../../state/readingSettings';
import { Choice } from '../Choice';
import { Icon } from '../Icon';
import { Setting } from '../Setting';
import { Slider } from '../Slider';
import { themedStyles } from '../theme/theme';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';
import { VerseQuote } from './VerseQuote';

export function ReadingPreview(): ReactElement {
  const styles = useStyles();
  const { shown } = useAppSelector(selectReadingSettings);
  return (
    <View style={styles.preview}>
      <VerseQuote verse={verseAt(112, 1)} shown={shown} />
    </View>
  );
}

export function ReadingSettingsForm(): ReactElement {
  const { t } = useTranslation('reader', { keyPrefix: 'settings' });
  const styles = useStyles();
  const settings = useAppSelector(selectReadingSettings);
  const dispatch = useAppDispatch();
  const change = (changes: Partial<ReadingSettings>): void => void dispatch(readingSettingsChanged(changes));
  const sizes = [
    ['arabicSize', ARABIC_SIZES],
    ['translationSize', TRANSLATION_SIZES],
  ] as const;

  return (
    <>
      {sizes.map(([name, range]) => (
        <Setting key={name} icon="text-outline" label={t(name)} value={String(settings[name])}>
          <Slider
            {...range}
            label={t(name)}
            value={settings[name]}
            onChange={(size) => change({ [name]: size })}
          />
        </Setting>
      ))}
      <Setting icon="eye-outline" label={t('shown')}>
        <Toggle
          label={t('arabic')}
          value={settings.shown !== 'translation'}
          onChange={(on) => change({ shown: on ? 'both' : 'translation' })}
        />
        <Toggle
          label={t('translation')}
          value={settings.shown !== 'arabic'}
          onChange={(on) => change({ shown: on ? 'both' : 'arabic' })}
        />
      </Setting>
      <Setting icon="contrast-outline" label={t('theme')}>
        <Choice
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => change({ theme })}
        />
      </Setting>
      <Setting icon="color-palette-outline" label={t('accent')}>
        <View role="radiogroup" aria-label={t('accent')} style={styles.swatches}>
          {/* In halves, so that a narrow dialog has two rows of three. */}
          {[ACCENTS.slice(0, 3), ACCENTS.slice(3)].map((half) => (
            <View key={half[0]} style={styles.half}>
              {half.map((accent) => (
                <Touchable
                  key={accent}
                  role="radio"
                  aria-checked={accent === settings.accent}
                  aria-label={t(`accents.${accent}`)}
                  onPress={() => change({ accent })}
                  style={[styles.swatch, { backgroundColor: accent }]}
                >
                  {accent === settings.accent && <Icon name="checkmark" />}
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </Setting>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20, backgroundColor: palette.well },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  half: { flexDirection: 'row', gap: 8 },
  swatch: { alignItems: 'center', borderRadius: 22, borderWidth: 2, borderColor: palette.text },
}));
