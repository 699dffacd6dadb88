// The app's identity, and its native projects' settings.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: "Kur'an i vaktija",
  slug: 'kuran-i-vaktija',
  scheme: 'kuranivaktija',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ba.kuranivaktija.app', supportsTablet: true },
  android: { package: 'ba.kuranivaktija.app' },
  web: { output: 'single', lang: 'bs' },
};

export default config;
