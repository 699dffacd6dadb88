// Arabic that is not the Quran's text: duas, letters, examples. The Quran's font cannot draw it.
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { loadFont } from '../device/fonts';
import { Text } from './Text';
import { useLoaded } from './useLoaded';

let fontReady: true | undefined;
const loadAmiri = (): Promise<true> => loadFont('Amiri').then(() => (fontReady = true));

export function ArabicText({ size = 26, style, ...rest }: TextProps & { size?: number }): ReactElement {
  const { value: ready } = useLoaded(undefined, loadAmiri, () => fontReady);
  return (
    <Text
      accessibilityLanguage="ar"
      {...rest}
      style={[
        { fontSize: size, lineHeight: Math.round(size * 2), textAlign: 'right', writingDirection: 'rtl' },
        ready && { fontFamily: 'Amiri' },
        style,
      ]}
    />
  );
}
