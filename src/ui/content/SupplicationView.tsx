// A dua or dhikr: its Arabic, transliteration, translation, explanation and source, and the way to count it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Supplication } from '../../domain/dhikr/supplications';
import { countedItem, dhikrChosen } from '../../state/counter';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { PassageView } from './PassageView';
import { RecitedArabic, Transliteration } from './Recited';

export function SupplicationView({ item }: { item: Supplication }): ReactElement {
  const { t } = useTranslation('dhikr');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const count = (): void => {
    dispatch(dhikrChosen(countedItem(item)));
    navigation.navigate('Counter');
  };
  return (
    <>
      <Text tone="soft">{item.body}</Text>
      {item.verses ? (
        <PassageView passage={item.verses}>
          <Transliteration text={item.translit} />
        </PassageView>
      ) : (
        <Card>
          <RecitedArabic text={item.arabic} />
          <Transliteration text={item.translit} />
          <Text>{item.meaning}</Text>
        </Card>
      )}
      <Button
        primary
        icon="repeat-outline"
        label={t('item.count', { count: item.target })}
        testID="dhikr-count"
        onPress={count}
      />
      <Text>{item.explanation}</Text>
      <Text size="caption" tone="soft">
        {t('item.source', { source: item.source })}
      </Text>
    </>
  );
}
