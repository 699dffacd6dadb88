// The verse menu's step for writing a note.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { countCharacters } from '../../domain/text/characters';
import { NOTE_LIMIT } from '../../state/notes';
import { Loading } from '../content/Loading';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { TOUCH } from '../theme/theme';
import type { NoteEditing } from './useNoteEditing';

export function NoteEditor({ editing }: { editing: NoteEditing }): ReactElement {
  const { t } = useTranslation('saved');
  // A fixed height keeps the counter and any error in sight above the keyboard.
  const height = useWindowDimensions().height / 4;
  const { note, text, error, question, type, ask } = editing;
  if (note === undefined) return <Loading />;
  if (question) return <Text centered>{t(`note.${question}Question`)}</Text>;
  return (
    <View>
      <TextField
        testID="note-text"
        label={t('note.label')}
        multiline
        autoFocus={!note?.text}
        value={text}
        error={error}
        onChangeText={type}
        style={{ height }}
      />
      <View style={styles.footer}>
        <Text testID="note-count" size="caption" tone="soft" style={styles.count}>
          {`${countCharacters(text)}/${NOTE_LIMIT}`}
        </Text>
        {note && note.text !== '' && note.draft !== undefined && (
          <IconButton icon="arrow-undo-outline" label={t('note.discard')} onPress={() => ask('discard')} />
        )}
        {note && <IconButton icon="trash-outline" label={t('note.delete')} onPress={() => ask('delete')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
  count: { flex: 1 },
});
