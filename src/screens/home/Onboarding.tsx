// The first launch: a city, then an optional request to show notifications.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cityById } from '../../domain/prayer/cities';
import { useAppDispatch } from '../../state/hooks';
import { askForNotifications } from '../../state/notificationAccess';
import { cityChosen, type CityChoice } from '../../state/prayerSettings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CityPicker } from '../../ui/prayer/CityPicker';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';

export function Onboarding(): ReactElement {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const [choice, setChoice] = useState<CityChoice>();
  if (!choice) {
    return (
      <Screen tab list title={t('onboarding.greeting')}>
        <CityPicker intro={t('onboarding.intro')} onChoose={setChoice} />
      </Screen>
    );
  }

  const finish = (): void => void dispatch(cityChosen(choice));
  const allow = async (): Promise<void> => {
    const access = await dispatch(askForNotifications());
    finish();
    if (access === 'granted' || access === 'unavailable') showToast(t(`onboarding.${access}`));
  };
  return (
    <Screen tab title={t('onboarding.greeting')}>
      <Row
        icon="location-outline"
        title={cityById(choice.cityId)!.name}
        detail={t('city.change')}
        onPress={() => setChoice(undefined)}
      />
      <EmptyState icon="notifications-outline" message={t('onboarding.notifications')} />
      <Button primary label={t('onboarding.allow')} onPress={() => void allow()} />
      <Button label={t('onboarding.skip')} testID="onboarding-done" onPress={finish} />
    </Screen>
  );
}
