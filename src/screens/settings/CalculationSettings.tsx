// The angles, the Asr factor and the city's minute offsets, each beside the time that it gives today.
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ANGLES, DEFAULT_METHOD, OFFSETS, PRAYERS } from '../../domain/prayer/prayers';
import { timeLabel } from '../../domain/prayer/timeLabel';
import { isAdjusted, timesOn, type PrayerSetup } from '../../domain/prayer/times';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  adjustmentsCleared,
  methodChanged,
  offsetsChanged,
  selectPrayerSettings,
} from '../../state/prayerSettings';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { LiveNumberField } from '../../ui/NumberField';
import { SourceNote } from '../../ui/prayer/SourceNote';
import { Setting } from '../../ui/Setting';
import { Text } from '../../ui/Text';
import { useToday } from '../../ui/useToday';

/** What the longest label needs on one line. With large text the fields stand one under another. */
const FIELD_WIDTH = 110;

export function CalculationSettings({ setup }: { setup: PrayerSetup | undefined }): ReactElement {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const { method } = useAppSelector(selectPrayerSettings);
  const today = useToday(setup?.city.tz);
  const field = [styles.field, { minWidth: FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2) }];
  // New fields after a reset, so that refused text goes too.
  const [resets, setResets] = useState(0);
  const reset = (): void => {
    dispatch(adjustmentsCleared());
    setResets(resets + 1);
  };

  return (
    <Fragment key={resets}>
      {setup && <SourceNote city={setup.city} />}
      <Setting icon="sunny-outline" label={t('settings.angles')}>
        <View style={styles.fields}>
          {(['fajrAngle', 'ishaAngle'] as const).map((angle) => (
            <View key={angle} style={field}>
              <LiveNumberField
                label={t(`settings.${angle}`)}
                hint={t('settings.usual', { value: DEFAULT_METHOD[angle] })}
                range={ANGLES}
                value={method[angle]}
                onChange={(degrees) => dispatch(methodChanged({ [angle]: degrees }))}
              />
            </View>
          ))}
        </View>
      </Setting>
      <Setting icon="partly-sunny-outline" label={t('settings.asr')}>
        <Choice
          label={t('settings.asr')}
          options={([1, 2] as const).map((value) => ({ value, label: t(`settings.asrFactor${value}`) }))}
          value={method.asrFactor}
          onChange={(asrFactor) => dispatch(methodChanged({ asrFactor }))}
        />
      </Setting>
      {setup && (
        <Setting icon="time-outline" label={t('settings.offsets')}>
          <Text size="caption" tone="soft">
            {t('settings.offsetsNote')}
          </Text>
          <View style={styles.fields}>
            {PRAYERS.map((prayer) => (
              <View key={prayer} style={field}>
                <LiveNumberField
                  label={t(`names.${prayer}`)}
                  hint={t('settings.todayAt', {
                    time: timeLabel(timesOn(setup, today)[prayer], setup.city.tz),
                  })}
                  range={OFFSETS}
                  value={setup.offsets[prayer] ?? 0}
                  onChange={(minutes) => dispatch(offsetsChanged({ [prayer]: minutes }))}
                />
              </View>
            ))}
          </View>
        </Setting>
      )}
      {setup && isAdjusted(setup) && (
        <Button icon="refresh-outline" label={t('settings.reset')} onPress={reset} />
      )}
    </Fragment>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, width: '40%' },
});
