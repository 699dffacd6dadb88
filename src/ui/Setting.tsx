// One setting: an icon-and-label pill over its control.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme/theme';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  children: ReactNode;
}

export function Setting({ icon, label, value, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <View style={styles.pill}>
        <Icon name={icon} size={20} />
        <View style={styles.texts}>
          <Text size="label" style={styles.label}>
            {label}
          </Text>
          {value !== undefined && <Text size="label">{value}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  setting: { gap: 8, paddingBottom: 12, borderBottomWidth: 1, borderColor: palette.line },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 20,
    // Translucent, so that it stands out on the sheet and in a dialog alike.
    backgroundColor: '#00000026',
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
  label: { flexShrink: 1 },
}));
