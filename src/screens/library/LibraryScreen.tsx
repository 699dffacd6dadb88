// The "Slušaj" tab: recitations, lectures, series and ilahije, with search.
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WithCatalog } from '../../ui/content/WithCatalog';
import { FolderTabs } from '../../ui/FolderTabs';
import { IconButton } from '../../ui/IconButton';
import { contentStyles, Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Shelf, SHELVES, type ShelfName } from './Shelf';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['listen', 'common']);
  const navigation = useNavigation();
  const [shelf, setShelf] = useState<ShelfName>('recitation');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const tabs = SHELVES.map((value) => ({
    value,
    label: t(`library.shelves.${value}`),
    testID: `shelf-${value}`,
  }));
  return (
    <Screen
      tab
      list
      title={t('common:tabs.Library')}
      action={
        <IconButton
          icon="download-outline"
          label={t('common:more.Downloads')}
          testID="open-downloads"
          onPress={() => navigation.navigate('Downloads')}
        />
      }
      folders={<FolderTabs tabs={tabs} value={shelf} onChange={setShelf} />}
    >
      <View style={[contentStyles.column, styles.search]}>
        <View style={styles.field}>
          <SearchField
            label={t('library.search')}
            testID="library-search"
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <IconButton
          icon="list"
          label={t('queue.title')}
          testID="open-queue"
          onPress={() => navigation.navigate('Player')}
        />
      </View>
      <WithCatalog>
        {(catalog) => <Shelf key={shelf} catalog={catalog} name={shelf} query={query} />}
      </WithCatalog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', gap: 4, paddingTop: 16 },
  field: { flex: 1 },
});
