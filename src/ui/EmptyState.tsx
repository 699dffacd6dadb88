// Says why there is nothing here, and what to do next.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  /** The next step's button. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={44} />
      <Text centered>{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', gap: 14, padding: 28 } });
