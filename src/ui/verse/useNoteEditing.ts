// The editing of one verse's note. Every keystroke is stored as a draft, so closing loses nothing.
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { VerseId } from '../../domain/quran/verses';
import { exceeds } from '../../domain/text/characters';
import { useAppDispatch, useRecord } from '../../state/hooks';
import { deleteNote, draftNote, NOTE_LIMIT, notes, saveNote, type Note } from '../../state/notes';
import type { Dialog } from '../Dialog';
import { showToast } from '../toast';

type Question = 'delete' | 'discard';

export interface NoteEditing {
  /** Undefined while it loads. */
  note: Note | null | undefined;
  text: string;
  error: string | undefined;
  question: Question | undefined;
  type(text: string): void;
  ask(question: Question): void;
  /** What the dialog's two buttons do. */
  buttons: Pick<ComponentProps<typeof Dialog>, 'confirm' | 'onClose'>;
}

export function useNoteEditing(verse: VerseId, onClose: () => void): NoteEditing {
  const { t } = useTranslation(['saved', 'common']);
  const dispatch = useAppDispatch();
  const note = useRecord(notes, String(verse));
  const [problem, setProblem] = useState<'blank' | 'tooLong'>();
  const [question, ask] = useState<Question>();
  const text = note?.draft ?? note?.text ?? '';

  function type(typed: string): void {
    const refused = exceeds(typed, NOTE_LIMIT);
    setProblem(refused ? 'tooLong' : undefined);
    if (!refused) void dispatch(draftNote(verse, typed));
  }

  function finish(stored: Promise<void>, message: string): void {
    void stored.then(() => showToast(message));
    onClose();
  }

  function save(): void {
    if (text.trim() !== '') finish(dispatch(saveNote(verse, text)), t('note.saved'));
    else if (note) ask('delete');
    else setProblem('blank');
  }

  function leave(): void {
    if (note?.draft !== undefined) showToast(t('note.draftKept'));
    onClose();
  }

  const answers: Record<Question, () => void> = {
    delete: () => finish(dispatch(deleteNote(verse)), t('note.deleted')),
    discard() {
      type(note?.text ?? '');
      ask(undefined);
    },
  };

  return {
    note,
    text,
    error: problem && t(`note.${problem}`, { limit: NOTE_LIMIT }),
    question,
    type,
    ask,
    buttons: question
      ? {
          onClose: () => ask(undefined),
          confirm: { label: t(`note.${question}`), onPress: answers[question] },
        }
      : {
          onClose: leave,
          confirm: note === undefined ? undefined : { label: t('common:save'), onPress: save },
        },
  };
}
