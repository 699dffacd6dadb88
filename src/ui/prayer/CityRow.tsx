// The chosen city, leading to the list of cities.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectCity } from '../../state/prayerSettings';
import { Row } from '../Row';

export function CityRow(): ReactElement {
  const { t } = useTranslation('prayer', { keyPrefix: 'city' });
  const navigation = useNavigation();
  const city = useAppSelector(selectCity);
  return (
    <Row
      icon="location-outline"
      title={city?.name ?? t('title')}
      detail={city && t('change')}
      testID="city-change"
      onPress={() => navigation.navigate('City')}
    />
  );
}
