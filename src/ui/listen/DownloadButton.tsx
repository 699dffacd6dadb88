// Starts, cancels, retries or deletes an item's download, whichever its state calls for.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioItem } from '../../domain/catalog/catalog';
import { formatBytes } from '../../domain/playback/format';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { deleteDownload, download } from '../../state/listening/downloader';
import { selectDownloadState, selectIsOutdated, type DownloadState } from '../../state/listening/downloads';
import { Confirm } from '../Confirm';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { showToast } from '../toast';

const ICONS: Record<DownloadState, IconName> = {
  none: 'download-outline',
  queued: 'hourglass-outline',
  downloading: 'stop-circle-outline',
  done: 'checkmark-circle',
  failed: 'refresh',
};

interface DeleteProps {
  id: string;
  title: string;
  icon: IconName;
}

/** Asks first only if there is a finished download to lose. */
export function DeleteDownloadButton({ id, title, icon }: DeleteProps): ReactElement {
  const { t } = useTranslation(['listen', 'common']);
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const done = useAppSelector((state) => selectDownloadState(state, id) === 'done');
  const remove = (): void => void dispatch(deleteDownload(id));
  return (
    <>
      <IconButton
        icon={icon}
        label={t(`downloads.actions.${done ? 'done' : 'cancel'}`, { title })}
        testID={`delete-download-${id}`}
        onPress={done ? () => setAsking(true) : remove}
      />
      {asking && (
        <Confirm
          title={t('downloads.deleteTitle')}
          message={t('downloads.deleteMessage', { title })}
          confirmLabel={t('common:delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function DownloadButton({ item }: { item: AudioItem }): ReactElement {
  const { t } = useTranslation('listen');
  const dispatch = useAppDispatch();
  const { id, title } = item;
  const state = useAppSelector((root) =>
    selectIsOutdated(root, item) ? 'none' : selectDownloadState(root, id),
  );
  if (state !== 'none' && state !== 'failed') {
    return <DeleteDownloadButton id={id} title={title} icon={ICONS[state]} />;
  }

  async function start(): Promise<void> {
    const outcome = await dispatch(download(item));
    if (outcome === 'offline') showToast(t('problems.offline'));
    if (outcome === 'lowStorage') showToast(t('downloads.lowStorage', { size: formatBytes(item.bytes) }));
  }
  return (
    <IconButton
      icon={ICONS[state]}
      label={t(`downloads.actions.${state}`, { title })}
      testID={`download-${id}`}
      onPress={start}
    />
  );
}
