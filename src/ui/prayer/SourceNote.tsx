// Says where a city's times come from.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { City } from '../../domain/prayer/cities';
import { Text } from '../Text';

export function SourceNote({ city }: { city: City }): ReactElement {
  const { t } = useTranslation('prayer');
  return (
    <Text size="caption" tone="soft" centered>
      {t(city.takvim === undefined ? 'source.solar' : 'source.takvim')}
    </Text>
  );
}
