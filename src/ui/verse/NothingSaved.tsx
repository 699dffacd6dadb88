// An empty list of saved verses, with the way to the Quran.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Loading } from '../content/Loading';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';

interface Props {
  icon: IconName;
  message: string;
  /** An unread list must not pass for an empty one. */
  loading?: boolean;
}

export function NothingSaved({ icon, message, loading }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (loading) return <Loading />;
  return (
    <EmptyState icon={icon} message={message}>
      <Button
        label={t('openIndex')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Quran' }, { pop: true })}
      />
    </EmptyState>
  );
}
