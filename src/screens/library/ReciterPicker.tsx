// The chosen reciter, and a dialog for choosing another.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog } from '../../domain/catalog/catalog';
import { libraryOf, type Reciter } from '../../domain/playback/library';
import { useAppDispatch } from '../../state/hooks';
import { player } from '../../state/listening/player';
import { Choice } from '../../ui/Choice';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';

export function ReciterPicker({ catalog, chosen }: { catalog: Catalog; chosen: Reciter }): ReactElement {
  const { t } = useTranslation('listen');
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const options = libraryOf(catalog).reciters.map(({ id, name }) => ({
    value: id,
    label: name,
    testID: `reciter-${id}`,
  }));
  function choose(id: string): void {
    setOpen(false);
    if (id !== chosen.id) void dispatch(player((engine) => engine.chooseReciter(id)));
  }
  return (
    <>
      <Row
        icon="mic-outline"
        title={chosen.name}
        detail={t('library.reciter')}
        testID="reciter"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('library.chooseReciter')} onClose={() => setOpen(false)}>
          <Choice label={t('library.reciter')} options={options} value={chosen.id} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
