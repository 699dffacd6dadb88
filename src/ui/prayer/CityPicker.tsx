// The searchable list of cities. It scrolls by itself, so it goes in a `<Screen list>`.
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { searchCities } from '../../domain/prayer/findCity';
import { COUNTRIES } from '../../locale/countries';
import type { CityChoice } from '../../state/prayerSettings';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { contentStyles } from '../Screen';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { NearestCity } from './NearestCity';

interface Props {
  /** Says why a city is needed. */
  intro?: string;
  onChoose(choice: CityChoice): void;
}

export function CityPicker({ intro, onChoose }: Props): ReactElement {
  const { t } = useTranslation('prayer', { keyPrefix: 'city' });
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(query), [query]);
  const searching = query.trim() !== '';
  return (
    <>
      <View style={[contentStyles.column, styles.search]}>
        <SearchField label={t('search')} testID="city-search" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        key={query}
        data={cities}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={
          searching && cities.length > 0 ? undefined : (
            <View style={styles.header}>
              {searching ? <EmptyState icon="search-outline" message={t('noMatch')} /> : null}
              {!searching && intro ? <Text centered>{intro}</Text> : null}
              <NearestCity onFound={(city) => onChoose({ cityId: city.id, useLocation: true })} />
            </View>
          )
        }
        renderItem={({ item: city }) => (
          <Row
            testID="city-option"
            title={city.name}
            detail={[city.aliases?.[0], COUNTRIES[city.country]].filter(Boolean).join(' · ')}
            onPress={() => onChoose({ cityId: city.id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: 22 }, header: { gap: 12, paddingBottom: 6 } });
