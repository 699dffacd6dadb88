// A title over its detail, filling the middle of a row or a card.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function TitleAndDetail({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.texts}>
      <Text size="label">{title}</Text>
      {detail ? (
        <Text size="caption" tone="soft">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
