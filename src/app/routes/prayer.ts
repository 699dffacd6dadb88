// Home, the prayer times, the calendar, Settings and About.
import { HomeScreen } from '../../screens/home/HomeScreen';
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const prayerRoutes: Routes = {
  Home: { path: '', component: HomeScreen },
  City: {
    path: 'grad',
    component: onDemand(async () => (await import('../../screens/city/CityScreen')).CityScreen),
  },
  PrayerTimes: {
    path: 'vaktija',
    component: onDemand(
      async () => (await import('../../screens/prayer-times/PrayerTimesScreen')).PrayerTimesScreen,
    ),
  },
  Calendar: {
    path: 'kalendar',
    component: onDemand(async () => (await import('../../screens/calendar/CalendarScreen')).CalendarScreen),
  },
  Ramadan: {
    path: 'ramazan',
    component: onDemand(async () => (await import('../../screens/ramadan/RamadanScreen')).RamadanScreen),
  },
  Settings: {
    path: 'postavke',
    component: onDemand(async () => (await import('../../screens/settings/SettingsScreen')).SettingsScreen),
  },
  About: {
    path: 'o-aplikaciji',
    component: onDemand(async () => (await import('../../screens/about/AboutScreen')).AboutScreen),
  },
};
