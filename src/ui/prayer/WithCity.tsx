// Shows a screen that needs a city, or asks for one in its place.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrayerSetup } from '../../domain/prayer/times';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { cityChosen, selectPrayerSetup } from '../../state/prayerSettings';
import { Screen } from '../Screen';
import { CityPicker } from './CityPicker';

interface Props {
  /** The header while it asks. */
  title: string;
  /** The whole screen, once there is a city. */
  children(setup: PrayerSetup): ReactElement;
}

export function WithCity({ title, children }: Props): ReactElement {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectPrayerSetup);
  if (setup) return children(setup);
  return (
    <Screen list title={title}>
      <CityPicker intro={t('city.needed')} onChoose={(choice) => dispatch(cityChosen(choice))} />
    </Screen>
  );
}
