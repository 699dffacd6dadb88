// Chooses what to count: the user's own dhikrs, newest first, then the catalog's.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSupplication } from '../../domain/dhikr/supplications';
import { shortened } from '../../domain/text/characters';
import { countedItem, counts, dhikrChosen, type CountedDhikr } from '../../state/counter';
import { countedCustom, customDhikrs } from '../../state/customDhikrs';
import { useAppDispatch, useRecord, useRecordIds } from '../../state/hooks';
import { WithCatalog } from '../../ui/content/WithCatalog';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** In characters: about three lines. */
const NAME_LIMIT = 80;

interface Closing {
  onClose(): void;
}

function Option({ dhikr, onClose }: Closing & { dhikr: CountedDhikr }): ReactElement {
  const dispatch = useAppDispatch();
  const count = useRecord(counts, dhikr.id)?.count ?? 0;
  const choose = (): void => {
    dispatch(dhikrChosen(dhikr));
    onClose();
  };
  return (
    <Row title={shortened(dhikr.name, NAME_LIMIT)} detail={`${count}/${dhikr.target}`} onPress={choose} />
  );
}

function CustomOption({ id, onClose }: Closing & { id: string }): ReactElement | null {
  const dhikr = useRecord(customDhikrs, id);
  return dhikr ? <Option dhikr={countedCustom(id, dhikr)} onClose={onClose} /> : null;
}

export function DhikrChooser({ onClose }: Closing): ReactElement {
  const { t } = useTranslation('dhikr');
  const ownIds = Object.keys(useRecordIds(customDhikrs) ?? {})
    .sort()
    .reverse();
  return (
    <Dialog title={t('counter.choose')} onClose={onClose}>
      {ownIds.length > 0 && (
        <View>
          <Text role="heading" size="caption" tone="soft">
            {t('custom.all')}
          </Text>
          {ownIds.map((id) => (
            <CustomOption key={id} id={id} onClose={onClose} />
          ))}
        </View>
      )}
      <View>
        <Text role="heading" size="caption" tone="soft">
          {t('counter.known')}
        </Text>
        <WithCatalog>
          {({ content }) =>
            content
              .filter(isSupplication)
              .filter((item) => item.type === 'dhikr')
              .map((item) => <Option key={item.id} dhikr={countedItem(item)} onClose={onClose} />)
          }
        </WithCatalog>
      </View>
    </Dialog>
  );
}
