// Chooses what to count: the user's own dhikrs, newest first, then the catalog's.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listedName } from '../../domain/dhikr/custom';
import { isSupplication } from '../../domain/dhikr/supplications';
import { countedItem, counts, dhikrChosen, type CountedDhikr } from '../../state/counter';
import { countedCustom, customDhikrs } from '../../state/customDhikrs';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { WithCatalog } from '../../ui/content/WithCatalog';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function DhikrChooser({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('dhikr');
  const dispatch = useAppDispatch();
  const allOwn = useAppSelector(customDhikrs.selectAll);
  const allCounts = useAppSelector(counts.selectAll);
  useEffect(() => {
    void dispatch(customDhikrs.loadAll());
    void dispatch(counts.loadAll());
  }, [dispatch]);

  const own = [...(allOwn ?? [])]
    .flatMap(([id, dhikr]) => (dhikr ? countedCustom(id, dhikr) : []))
    .sort((one, other) => (one.id < other.id ? 1 : -1));
  const option = (dhikr: CountedDhikr): ReactElement => (
    <Row
      key={dhikr.id}
      title={listedName(dhikr.name)}
      detail={`${allCounts?.get(dhikr.id)?.count ?? 0}/${dhikr.target}`}
      onPress={() => {
        dispatch(dhikrChosen(dhikr));
        onClose();
      }}
    />
  );

  return (
    <Dialog title={t('counter.choose')} onClose={onClose}>
      {own.length > 0 && (
        <View>
          <Text role="heading" size="caption" tone="soft">
            {t('custom.all')}
          </Text>
          {own.map(option)}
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
              .map((item) => option(countedItem(item)))
          }
        </WithCatalog>
      </View>
    </Dialog>
  );
}
