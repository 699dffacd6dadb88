// The form for a collection's name, wherever one is made or renamed.
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { NAME_LIMIT, nameProblem, tidyName } from '../../domain/saved/collectionName';
import { countCharacters } from '../../domain/text/characters';
import type { TextField } from '../TextField';
import { useCollections } from './useCollections';

interface NameForm {
  field: ComponentProps<typeof TextField>;
  submit(): void;
}

export function useNameForm(onName: (name: string) => void, current: string = ''): NameForm {
  const { t } = useTranslation('saved');
  const [typed, setTyped] = useState(current);
  const [submitted, setSubmitted] = useState(false);
  const otherNames = (useCollections() ?? []).map(({ name }) => name).filter((name) => name !== current);
  const name = tidyName(typed);
  const problem = nameProblem(name, otherNames);
  // A name that is blank or taken may only be half typed.
  const shown = submitted || problem === 'tooLong' ? problem : undefined;
  const submit = (): void => (problem ? setSubmitted(true) : onName(name));

  return {
    submit,
    field: {
      testID: 'collection-name',
      label: t('collection.name'),
      value: typed,
      hint: shown ? undefined : `${countCharacters(name)}/${NAME_LIMIT}`,
      error: shown && t(`collection.problem.${shown}`, { limit: NAME_LIMIT }),
      autoFocus: true,
      enterKeyHint: 'done',
      onSubmitEditing: submit,
      onChangeText(text) {
        setTyped(text);
        setSubmitted(false);
      },
    },
  };
}
