// Plays a step's drill in the app's player, and stops it when the step, the drill or the screen is left.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Step } from '../../domain/goals/hifz';
import type { Drill } from '../../domain/playback/drill';
import { useAppDispatch } from '../../state/hooks';
import { playDrill, stopDrill, type DrillOutcome } from '../../state/listening/drill';

interface Controls {
  playing: boolean;
  /** Why the last attempt played nothing. */
  silence: Exclude<DrillOutcome, 'finished' | 'stopped'> | undefined;
  play(): void;
  stop(): void;
}

export function useDrill(drill: Drill, step: Step): Controls {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [status, setStatus] = useState<DrillOutcome | 'playing'>('stopped');
  // Only the latest attempt may report: an earlier one can end after it has begun.
  const attempt = useRef<object>(undefined);

  async function play(): Promise<void> {
    const mine = (attempt.current = {});
    setStatus('playing');
    const outcome = await dispatch(playDrill(drill));
    if (attempt.current === mine) setStatus(outcome);
  }
  const stop = useCallback(() => {
    if (attempt.current) void dispatch(stopDrill());
    attempt.current = undefined;
    setStatus('stopped');
  }, [dispatch]);
  useEffect(() => stop, [stop, focused, step, drill.times]);

  const quiet = status === 'playing' || status === 'finished' || status === 'stopped';
  return {
    playing: status === 'playing',
    silence: quiet ? undefined : status,
    play: () => void play(),
    stop,
  };
}
