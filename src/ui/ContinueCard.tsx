// A card that resumes something: an icon, what it resumes, and where that was left.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
  testID: string;
}

export function ContinueCard({ icon, title, detail, ...rest }: Props): ReactElement {
  return (
    <Card {...rest} style={styles.card}>
      <Icon name={icon} size={28} />
      <View style={styles.texts}>
        <Text size="label">{title}</Text>
        <Text size="caption" tone="soft">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
