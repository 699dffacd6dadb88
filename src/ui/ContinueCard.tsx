// A card that resumes something: an icon, what it resumes, and where that was left.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TitleAndDetail } from './TitleAndDetail';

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
      <TitleAndDetail title={title} detail={detail} />
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
});
