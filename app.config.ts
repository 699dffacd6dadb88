// The app's identity, and its native projects' settings. docs/phones.md gives the reasons.
import type { ExpoConfig } from 'expo/config';

const ID = 'ba.kuranivaktija.app';
const ACCENT = '#009193';

const branding = (name: string): string => `./generated/branding/${name}.png`;
const android = (names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: "Kur'an i vaktija",
  slug: 'kuran-i-vaktija',
  scheme: 'kuranivaktija',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: branding('icon'),
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS mirrors only an app that is localised into a right-to-left language.
      CFBundleDevelopmentRegion: 'bs',
      CFBundleLocalizations: ['bs'],
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: branding('adaptive-icon'),
      monochromeImage: branding('adaptive-icon'),
      backgroundColor: ACCENT,
    },
    permissions: android(['SCHEDULE_EXACT_ALARM']),
    blockedPermissions: android([
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  },
  web: { output: 'single', lang: 'bs', favicon: branding('favicon') },
  plugins: [
    ['expo-splash-screen', { image: branding('splash'), imageWidth: 180, backgroundColor: ACCENT }],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-notifications',
      {
        icon: branding('notification-icon'),
        color: ACCENT,
        sounds: ['./generated/tones/zvono.wav', './generated/tones/melodija.wav'],
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lokacija služi samo za izbor najbližeg grada i smjer kible. Ne napušta tvoj uređaj.',
        isIosReducedAccuracyByDefault: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    ['./tools/native/plugin.js', { storageMegabytes: 256 }],
  ],
};

export default config;
