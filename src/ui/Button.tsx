// A pill button. A screen has at most one `primary`.
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { themedStyles, usePalette } from './theme/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  primary?: boolean;
  /** Limits how far the label follows the system's text size. */
  maxScale?: number;
}

export function Button({ label, icon, primary, maxScale, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = primary ? palette.onChosen : palette.text;
  return (
    <Touchable {...rest} style={[styles.pill, primary && styles.primary, style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text size="label" centered maxFontSizeMultiplier={maxScale} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.well,
  },
  primary: { backgroundColor: palette.chosen, borderColor: palette.chosen },
  label: { flexShrink: 1 },
}));
