// Changes the city.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import { cityChosen, type CityChoice } from '../../state/prayerSettings';
import { CityPicker } from '../../ui/prayer/CityPicker';
import { Screen } from '../../ui/Screen';
import { useGoBack } from '../../ui/useGoBack';

export function CityScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const choose = (choice: CityChoice): void => {
    dispatch(cityChosen(choice));
    goBack();
  };
  return (
    <Screen list title={t('city.title')}>
      <CityPicker onChoose={choose} />
    </Screen>
  );
}
