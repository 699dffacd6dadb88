// The line above a collection's verses: how many there are, renaming and deleting.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { renameCollection } from '../../state/collections';
import { useAppDispatch } from '../../state/hooks';
import { Confirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { contentStyles } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NameDialog } from '../../ui/verse/NameDialog';

interface Props {
  id: string;
  name: string;
  size: number;
  onDelete(): void;
}

export function CollectionTools({ id, name, size, onDelete }: Props): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const close = (): void => setDialog(undefined);
  return (
    <View style={[contentStyles.column, styles.tools]}>
      <Text testID="collection-size" size="label" style={styles.size}>
        {t('common:verses', { count: size })}
      </Text>
      <IconButton icon="pencil-outline" label={t('collection.rename')} onPress={() => setDialog('rename')} />
      <IconButton icon="trash-outline" label={t('collection.delete')} onPress={() => setDialog('delete')} />
      {dialog === 'rename' && (
        <NameDialog
          title={t('collection.rename')}
          confirmLabel={t('common:save')}
          current={name}
          onName={(renamed) => void dispatch(renameCollection(id, renamed))}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <Confirm
          title={t('collection.delete')}
          message={t('collection.deleteQuestion', { name })}
          confirmLabel={t('common:delete')}
          onConfirm={onDelete}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  size: { flex: 1, paddingLeft: 6 },
});
