// One block of a lesson, topic or answer.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Block } from '../../domain/catalog/content';
import { Card } from '../Card';
import { StarBadge } from '../StarBadge';
import { Text } from '../Text';
import { LetterCard } from './LetterCard';
import { PassageView } from './PassageView';
import { RecitedArabic, Transliteration } from './Recited';

export function BlockView({ block }: { block: Block }): ReactElement {
  switch (block.kind) {
    case 'heading':
      return (
        <Text role="heading" aria-level={3} size="label" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Text>{block.text}</Text>;
    case 'steps':
      return (
        <View role="list" style={styles.steps}>
          {block.steps.map((step, index) => (
            <View key={index} role="listitem" style={styles.step}>
              <StarBadge number={index + 1} />
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </View>
      );
    case 'example':
      return (
        <Card>
          <RecitedArabic text={block.arabic} />
          <Transliteration text={block.translit} />
          {block.meaning && <Text>{block.meaning}</Text>}
          {block.source && (
            <Text size="caption" tone="soft">
              {block.source}
            </Text>
          )}
        </Card>
      );
    case 'letter':
      return <LetterCard letter={block} />;
    case 'verses':
      return (
        <PassageView passage={block.verses} words={block.words}>
          {block.translit && <Transliteration text={block.translit} />}
          {block.note && <Text>{block.note}</Text>}
        </PassageView>
      );
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, fontSize: 18 },
  steps: { gap: 8 },
  step: { flexDirection: 'row', gap: 10 },
  stepText: { flex: 1, paddingTop: 12 },
});
