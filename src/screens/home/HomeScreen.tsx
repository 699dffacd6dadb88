// Home: the next prayer and today's times at once, and the tiles after them.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectPrayerSetup } from '../../state/prayerSettings';
import { IconButton } from '../../ui/IconButton';
import { onDemand } from '../../ui/onDemand';
import { ContinuePlace } from '../../ui/quran/ContinuePlace';
import { Screen } from '../../ui/Screen';
import { usePainted } from '../../ui/usePainted';
import { Today } from './Today';

const Onboarding = onDemand(async () => (await import('./Onboarding')).Onboarding);
const ListeningTile = onDemand(async () => (await import('./ListeningTile')).ListeningTile);
const GoalsTile = onDemand(async () => (await import('./GoalsTile')).GoalsTile);
const DailyPicks = onDemand(async () => (await import('./DailyPicks')).DailyPicks);

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const setup = useAppSelector(selectPrayerSetup);
  const painted = usePainted();
  if (!setup) return <Onboarding />;
  return (
    <Screen
      tab
      title={setup.city.name}
      action={
        <IconButton
          icon="location-outline"
          label={t('city.change')}
          onPress={() => navigation.navigate('City')}
        />
      }
    >
      <Today setup={setup} />
      <ContinuePlace mode="read" />
      {painted && (
        <>
          <ListeningTile />
          <GoalsTile />
          <DailyPicks />
        </>
      )}
    </Screen>
  );
}
