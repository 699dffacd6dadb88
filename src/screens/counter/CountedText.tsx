// What is being counted: its name, and the words to say or their meaning.
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isSupplication } from '../../domain/dhikr/supplications';
import { foldLatin } from '../../domain/text/fold';
import { countedItem, dhikrChanged, type CountedDhikr } from '../../state/counter';
import { useAppDispatch } from '../../state/hooks';
import { Text } from '../../ui/Text';
import { useCatalog } from '../../ui/useCatalog';

export function CountedText({ dhikr, meaning }: { dhikr: CountedDhikr; meaning?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const item = useCatalog()
    ?.content.filter(isSupplication)
    .find(({ id }) => id === dhikr.id);

  // A refreshed catalog may have corrected the name or the target.
  useEffect(() => {
    if (item) dispatch(dhikrChanged(countedItem(item)));
  }, [dispatch, item]);

  const words = item && (foldLatin(item.translit) === foldLatin(item.title) ? item.meaning : item.translit);
  const detail = words ?? meaning;
  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
      <Text role="heading" aria-level={2} size="title" centered testID="counter-name">
        {dhikr.name}
      </Text>
      {detail ? (
        <Text centered tone="soft">
          {detail}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, maxHeight: '32%' },
  content: { gap: 4, paddingHorizontal: 8 },
});
