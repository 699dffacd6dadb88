// The collections, and the button that makes a new one.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { createCollection } from '../../state/collections';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/content/Loading';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { contentStyles } from '../../ui/Screen';
import { NameDialog } from '../../ui/verse/NameDialog';
import { useCollections } from '../../ui/verse/useCollections';

export function CollectionList(): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const all = useCollections();
  const [naming, setNaming] = useState(false);
  if (!all) return <Loading />;
  return (
    <>
      <FlatList
        data={all}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={
          <Button
            primary
            icon="add"
            label={t('collection.new')}
            onPress={() => setNaming(true)}
            style={styles.create}
          />
        }
        ListEmptyComponent={<EmptyState icon="albums-outline" message={t('collection.none')} />}
        renderItem={({ item: { id, name, verses } }) => (
          <Row
            icon="albums-outline"
            title={name}
            detail={t('common:verses', { count: verses.length })}
            onPress={() => navigation.navigate('Collection', { id })}
          />
        )}
      />
      {naming && (
        <NameDialog
          title={t('collection.new')}
          confirmLabel={t('collection.create')}
          onName={(name) => void dispatch(createCollection(name))}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ create: { alignSelf: 'center', marginVertical: 10 } });
