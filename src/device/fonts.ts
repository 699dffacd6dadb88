// The bundled typefaces.
import { loadAsync } from 'expo-font';

const sources = {
  /** King Fahd Complex. Only for the bundled Quran text: other Arabic draws black discs in it. */
  Hafs: (): number => require('../../generated/quran/hafs.ttf'),
  Amiri: (): number => require('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
  Ornaments: (): number => require('../../generated/ornaments/ornaments.ttf'),
  Icons: (): number =>
    require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

export type FontFamily = keyof typeof sources;

export const loadFont = (family: FontFamily): Promise<void> => loadAsync(family, sources[family]());
