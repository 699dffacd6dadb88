// An empty shelf: its recordings are on their way, out of reach, or not published yet.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectCatalogRefreshing } from '../../state/catalog';
import { useAppSelector } from '../../state/hooks';
import { Loading } from '../../ui/content/Loading';
import { EmptyState } from '../../ui/EmptyState';
import { RefreshButton } from '../../ui/listen/RefreshButton';

export function NoRecordings({ offline }: { offline: boolean }): ReactElement {
  const { t } = useTranslation('listen');
  if (useAppSelector(selectCatalogRefreshing)) return <Loading />;
  return (
    <EmptyState icon="headset-outline" message={t(offline ? 'library.emptyOffline' : 'library.empty')}>
      <RefreshButton />
    </EmptyState>
  );
}
