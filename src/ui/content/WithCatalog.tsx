// Draws its content once the catalog has loaded, and offers a retry if it did not.
import type { ReactElement, ReactNode } from 'react';
import type { Catalog } from '../../domain/catalog/catalog';
import { LoadFailed } from '../LoadFailed';
import { useLoadedCatalog } from '../useCatalog';
import { Loading } from './Loading';

export function WithCatalog({ children }: { children(catalog: Catalog): ReactNode }): ReactElement {
  const { value: catalog, retry } = useLoadedCatalog();
  if (retry) return <LoadFailed retry={retry} />;
  return catalog ? <>{children(catalog)}</> : <Loading />;
}
