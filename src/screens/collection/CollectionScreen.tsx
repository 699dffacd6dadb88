// One collection: its verses, and the ways to rename or delete it.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verseLabel, type VerseId } from '../../domain/quran/verses';
import { collections, deleteCollection, setCollected } from '../../state/collections';
import { useAppDispatch, useRecord } from '../../state/hooks';
import { Loading } from '../../ui/content/Loading';
import { IconButton } from '../../ui/IconButton';
import { NotFound } from '../../ui/NotFound';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { NothingSaved } from '../../ui/verse/NothingSaved';
import { SavedVerse } from '../../ui/verse/SavedVerse';
import { SavedVerses } from '../../ui/verse/SavedVerses';
import { UndoBar } from '../../ui/verse/UndoBar';
import { VerseMenuHost } from '../../ui/verse/VerseMenuHost';
import { CollectionTools } from './CollectionTools';

export function CollectionScreen({ route }: ScreenProps<'Collection'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('saved');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const collection = useRecord(collections, id);
  const verses = useMemo(() => [...(collection?.verses ?? [])].sort((a, b) => a - b), [collection]);
  const [removed, setRemoved] = useState<VerseId>();
  const [deleted, setDeleted] = useState(false);

  if (collection === null && !deleted) return <NotFound message={t('collection.missing')} />;
  if (!collection) {
    return <Screen title={t('collection.title')}>{!deleted && <Loading />}</Screen>;
  }

  function remove(verse: VerseId): void {
    setRemoved(verse);
    void dispatch(setCollected(id, verse, false));
  }

  function deleteAndLeave(): void {
    setDeleted(true);
    void dispatch(deleteCollection(id));
    navigation.dispatch(StackActions.popTo('Saved'));
  }

  return (
    <Screen list title={collection.name}>
      <VerseMenuHost>
        <SavedVerses
          verses={verses}
          header={
            <CollectionTools id={id} name={collection.name} size={verses.length} onDelete={deleteAndLeave} />
          }
          empty={<NothingSaved icon="albums-outline" message={t('collection.empty')} />}
          renderVerse={(verse) => (
            <SavedVerse
              verse={verse}
              kind="collected"
              action={
                <IconButton
                  icon="remove-circle-outline"
                  label={t('collection.remove', { verse: verseLabel(verse) })}
                  onPress={() => remove(verse)}
                />
              }
            />
          )}
        />
      </VerseMenuHost>
      {removed && (
        <UndoBar
          message={t('collection.removed', { verse: verseLabel(removed) })}
          onUndo={() => void dispatch(setCollected(id, removed, true))}
          onClose={() => setRemoved(undefined)}
        />
      )}
    </Screen>
  );
}
