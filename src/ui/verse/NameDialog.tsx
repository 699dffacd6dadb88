// Asks for a collection's name.
import type { ReactElement } from 'react';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';
import { useNameForm } from './useNameForm';

interface Props {
  title: string;
  confirmLabel: string;
  current?: string;
  onName(name: string): void;
  /** Called after either answer. */
  onClose(): void;
}

export function NameDialog({ title, confirmLabel, current, onName, onClose }: Props): ReactElement {
  const { field, submit } = useNameForm((name) => {
    onName(name);
    onClose();
  }, current);
  return (
    <Dialog title={title} onClose={onClose} confirm={{ label: confirmLabel, onPress: submit }}>
      <TextField {...field} />
    </Dialog>
  );
}
