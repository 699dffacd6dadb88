// The "Zikr" tab: the counter, then the categories of duas and dhikrs.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { duaCategories, type DuaCategory } from '../../domain/catalog/content';
import { counts, selectCountedDhikr } from '../../state/counter';
import { useAppSelector, useRecord } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const icons: Record<DuaCategory, IconName> = {
  morning: 'sunny-outline',
  evening: 'cloudy-night-outline',
  afterPrayer: 'time-outline',
  sleep: 'bed-outline',
  food: 'restaurant-outline',
  travel: 'car-outline',
  hardship: 'rainy-outline',
  ramadan: 'moon-outline',
  quran: 'book-outline',
  everyday: 'leaf-outline',
};

export function DhikrScreen(): ReactElement {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const { id, name, target } = useAppSelector(selectCountedDhikr);
  const record = useRecord(counts, id);
  return (
    <Screen
      tab
      title={t('title')}
      action={
        <IconButton
          icon="heart-outline"
          label={t('more.Favourites', { ns: 'common' })}
          onPress={() => navigation.navigate('Favourites')}
        />
      }
    >
      <Card testID="open-counter" onPress={() => navigation.navigate('Counter')} style={styles.counter}>
        <Icon name="repeat-outline" size={32} />
        <View style={styles.texts}>
          <Text size="label" maxFontSizeMultiplier={1.5}>
            {t('counter.title')}
          </Text>
          <Text size="caption" tone="soft" numberOfLines={1}>
            {name}
          </Text>
        </View>
        {record !== undefined && (
          <Text size="title" maxFontSizeMultiplier={1.2}>{`${record?.count ?? 0}/${target}`}</Text>
        )}
      </Card>
      <View>
        {duaCategories.map((category) => (
          <Row
            key={category}
            icon={icons[category]}
            title={t(`categories.${category}`)}
            onPress={() => navigation.navigate('DhikrCategory', { category })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
