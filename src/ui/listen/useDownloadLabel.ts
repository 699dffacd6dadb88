// A download's state in words; undefined for an item that was never downloaded.
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectDownloadState, selectTransfers } from '../../state/listening/downloads';

export function useDownloadLabel(id: string): string | undefined {
  const { t } = useTranslation('listen');
  const state = useAppSelector((root) => selectDownloadState(root, id));
  const percent = useAppSelector((root) => selectTransfers(root)[id] ?? 0);
  return state === 'none' ? undefined : t(`downloads.states.${state}`, { percent });
}
