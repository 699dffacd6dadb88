// The compass's latest reading, while the screen is in front.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { compass } from '../../device/compass';
import type { Position } from '../../domain/prayer/position';
import type { CompassReading } from '../../domain/qibla/compass';
import { useLoaded } from '../../ui/useLoaded';

const SILENT: CompassReading = { heading: null, needsCalibration: false };

export function useCompass(position: Position): CompassReading & { missing: boolean } {
  const available = useLoaded(undefined, compass.isAvailable).value;
  const [reading, setReading] = useState(SILENT);
  useFocusEffect(
    useCallback(() => (available ? compass.watch(position, setReading) : undefined), [available, position]),
  );
  return { ...reading, missing: available === false };
}
