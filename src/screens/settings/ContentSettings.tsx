// Settings for content: refresh the catalog, and clear the downloads.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../domain/calendar/days';
import { formatDate } from '../../domain/calendar/format';
import { formatBytes } from '../../domain/playback/format';
import { selectCatalogFetchedAt } from '../../state/catalog';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { clearDownloads } from '../../state/listening/downloader';
import { selectDownloadedBytes, selectDownloads } from '../../state/listening/downloads';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { RefreshButton } from '../../ui/listen/RefreshButton';
import { Setting } from '../../ui/Setting';
import { Text } from '../../ui/Text';

export function ContentSettings(): ReactElement {
  const { t } = useTranslation(['listen', 'common']);
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const fetchedAt = useAppSelector(selectCatalogFetchedAt);
  const bytes = useAppSelector(selectDownloadedBytes);
  const empty = useAppSelector((state) => Object.keys(selectDownloads(state)).length === 0);
  return (
    <>
      <Text role="heading" size="title">
        {t('content.title')}
      </Text>
      <Setting icon="library-outline" label={t('content.catalog')}>
        {fetchedAt && (
          <Text size="caption" tone="soft">
            {t('content.fetched', { date: formatDate(localDay(new Date(fetchedAt))) })}
          </Text>
        )}
        <RefreshButton />
      </Setting>
      <Setting icon="download-outline" label={t('common:more.Downloads')} value={formatBytes(bytes)}>
        <Button
          icon="trash-outline"
          label={t('downloads.clear')}
          testID="clear-downloads"
          disabled={empty}
          onPress={() => setAsking(true)}
        />
      </Setting>
      {asking && (
        <Confirm
          title={t('downloads.clearTitle')}
          message={t('downloads.clearMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void dispatch(clearDownloads())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
