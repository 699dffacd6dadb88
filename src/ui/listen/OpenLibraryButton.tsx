// The way out of an empty queue or an empty list of downloads.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

export function OpenLibraryButton(): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  return (
    <Button
      primary
      label={t('player.openLibrary')}
      onPress={() => navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Library' } }] })}
    />
  );
}
