// A banner for something the user should know, with an optional button.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { themedStyles, usePalette } from './theme/theme';

interface Props {
  message: string;
  icon?: IconName;
  children?: ReactNode;
  testID?: string;
}

export function Notice({ message, icon = 'alert-circle-outline', children, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" testID={testID} style={styles.notice}>
      <View style={styles.line}>
        <Icon name={icon} color={usePalette().warning} />
        <Text style={styles.message}>{message}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { gap: 10, padding: 14, borderRadius: 14, backgroundColor: palette.well },
  line: { flexDirection: 'row', gap: 10 },
  message: { flex: 1, fontSize: 15, lineHeight: 22 },
}));
