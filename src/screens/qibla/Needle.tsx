// The live needle and which way to turn, or the reason why there is none.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Position } from '../../domain/prayer/position';
import { turnBetween } from '../../domain/qibla/compass';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Dial } from './Dial';
import { useCompass } from './useCompass';

const FACING_DEGREES = 3;

export function Needle({ position, bearing }: { position: Position; bearing: number }): ReactElement {
  const { t } = useTranslation('reminders', { keyPrefix: 'qibla' });
  const { heading, needsCalibration, missing } = useCompass(position);
  const { width, height } = useWindowDimensions();

  if (missing) return <Notice icon="compass-outline" message={t('noSensor')} />;
  // The sensors' axes stay with the phone, and nothing says to which side the picture has turned.
  if (width > height) return <Notice icon="phone-portrait-outline" message={t('sideways')} />;

  const advice = (turn: number): string =>
    Math.abs(turn) <= FACING_DEGREES
      ? t('facing')
      : t(turn > 0 ? 'right' : 'left', { degrees: Math.abs(turn) });

  return (
    <>
      {heading !== null && <Dial bearing={bearing} heading={heading} />}
      {needsCalibration ? (
        <Notice icon="infinite-outline" message={t('calibrate')} />
      ) : (
        heading !== null && (
          <Text size="title" centered>
            {advice(Math.round(turnBetween(heading, bearing)))}
          </Text>
        )
      )}
    </>
  );
}
