// "Moj zikr": the form for a new dhikr, or for changing one. Saving starts counting it.
import { createRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { StyleSheet, type TextInputInstance } from 'react-native';
import {
  isBlank,
  isTooLong,
  MAX_CHARACTERS,
  parseDraft,
  TARGETS,
  type CustomDhikr,
  type DhikrDraft,
} from '../../domain/dhikr/custom';
import { saveCustomDhikr } from '../../state/customDhikrs';
import { useAppDispatch } from '../../state/hooks';
import { Dialog } from '../../ui/Dialog';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface Props {
  edited?: { id: string; dhikr: CustomDhikr };
  onClose(): void;
}

interface FieldProps {
  ref: Ref<TextInputInstance>;
  value: string;
  onChangeText(value: string): void;
}

const newInput = createRef<TextInputInstance>;

const NEW_DHIKR: CustomDhikr = { text: '', meaning: '', target: 33 };

export function DhikrForm({ edited, onClose }: Props): ReactElement {
  const { t } = useTranslation('dhikr');
  const dispatch = useAppDispatch();
  const dhikr = edited?.dhikr ?? NEW_DHIKR;
  const untouched: DhikrDraft = { ...dhikr, target: String(dhikr.target) };
  const [draft, setDraft] = useState(untouched);
  const [refused, setRefused] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [inputs] = useState(() => ({ text: newInput(), meaning: newInput(), target: newInput() }));

  const field = (name: keyof DhikrDraft): FieldProps => ({
    ref: inputs[name],
    value: draft[name],
    onChangeText: (value) => setDraft((current) => ({ ...current, [name]: value })),
  });
  const lengthError = (text: string): string | undefined =>
    isTooLong(text) ? t('custom.tooLong', { max: MAX_CHARACTERS }) : undefined;

  const save = (): void => {
    const parsed = parseDraft(draft);
    if (typeof parsed === 'string') {
      // The field may be scrolled out of sight, and its error with it.
      inputs[parsed].current?.focus();
      return setRefused(true);
    }
    void dispatch(saveCustomDhikr(parsed, edited?.id));
    onClose();
  };

  // The form's own dialog asks, so that one modal never stands over another.
  if (leaving) {
    return (
      <Dialog
        title={t('custom.discardTitle')}
        onClose={() => setLeaving(false)}
        confirm={{ label: t('custom.discard'), onPress: onClose }}
      >
        <Text centered>{t('custom.discardMessage')}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('custom.title')}
      onClose={() => (shallowEqual(draft, untouched) ? onClose() : setLeaving(true))}
      confirm={{ label: t('save', { ns: 'common' }), onPress: save, testID: 'dhikr-save' }}
    >
      <TextField
        {...field('text')}
        multiline
        label={t('custom.text')}
        error={refused && isBlank(draft.text) ? t('custom.empty') : lengthError(draft.text)}
        testID="dhikr-text"
        style={styles.lines}
      />
      <TextField
        {...field('meaning')}
        multiline
        label={t('custom.meaning')}
        error={lengthError(draft.meaning)}
        testID="dhikr-meaning"
        style={styles.lines}
      />
      <NumberField {...field('target')} range={TARGETS} label={t('custom.target')} testID="dhikr-target" />
    </Dialog>
  );
}

// A long text scrolls inside its field, which keeps the error under it in sight.
const styles = StyleSheet.create({ lines: { minHeight: 68, maxHeight: 120 } });
