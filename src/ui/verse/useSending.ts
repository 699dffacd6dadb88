// Runs a copy or a share from a dialog. The dialog closes only afterwards, since iOS presents its share
// sheet over it, and a failure is shown in it, since a toast would be behind it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareOutcome } from '../../device/shareText';
import { showToast } from '../toast';

interface Sending {
  send(start: () => Promise<ShareOutcome>): void;
  busy: boolean;
  failed: boolean;
}

export function useSending(onDone: () => void): Sending {
  const { t } = useTranslation('saved');
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function finish(outcome: ShareOutcome): void {
    setStatus('idle');
    if (outcome === 'copied' || outcome === 'downloaded') showToast(t(`share.${outcome}`));
    if (outcome !== 'cancelled') onDone();
  }

  return {
    send(start) {
      setStatus('busy');
      start().then(finish, () => setStatus('failed'));
    },
    busy: status === 'busy',
    failed: status === 'failed',
  };
}
