// Interface text, in the app's few sizes, coloured for the sheet.
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { themedStyles } from './theme/theme';

interface Props extends TextProps {
  size?: 'display' | 'title' | 'label' | 'body' | 'caption';
  tone?: 'normal' | 'soft' | 'warning';
  centered?: boolean;
}

export function Text({ size = 'body', tone = 'normal', centered, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return <NativeText {...rest} style={[styles[size], styles[tone], centered && styles.centered, style]} />;
}

const useStyles = themedStyles((palette) => ({
  display: { fontSize: 40, fontWeight: '300', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 13, lineHeight: 18 },
  normal: { color: palette.text },
  soft: { color: palette.softText },
  warning: { color: palette.warning },
  centered: { textAlign: 'center' },
}));
