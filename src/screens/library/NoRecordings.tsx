// An empty shelf: its recordings are on their way, out of reach, or not published yet.
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshCatalog, selectCatalogRefreshing } from '../../state/catalog';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Loading } from '../../ui/content/Loading';
import { EmptyState } from '../../ui/EmptyState';
import { RefreshButton } from '../../ui/listen/RefreshButton';

export function NoRecordings({ offline }: { offline: boolean }): ReactElement {
  const { t } = useTranslation('listen');
  const dispatch = useAppDispatch();
  const wasOffline = useRef(offline);
  useEffect(() => {
    if (wasOffline.current && !offline) void dispatch(refreshCatalog());
    wasOffline.current = offline;
  }, [offline, dispatch]);

  if (useAppSelector(selectCatalogRefreshing)) return <Loading />;
  return (
    <EmptyState icon="headset-outline" message={t(offline ? 'library.emptyOffline' : 'library.empty')}>
      <RefreshButton />
    </EmptyState>
  );
}
