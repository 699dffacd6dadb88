// Stands in for something that did not load.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

export function LoadFailed({ retry }: { retry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice message={t('loadFailed')}>
      <Button label={t('retry')} onPress={retry} />
    </Notice>
  );
}
