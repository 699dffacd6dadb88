// The reading settings over the page, under a live preview.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui/Dialog';
import { ReadingPreview, ReadingSettingsForm } from '../../ui/quran/ReadingSettingsForm';

export function ReadingSettingsDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('reader');
  return (
    <Dialog title={t('settings.title')} onClose={onClose} pinned={<ReadingPreview />}>
      <ReadingSettingsForm />
    </Dialog>
  );
}
