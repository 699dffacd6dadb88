// The screen for a link that leads to nothing.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** As a screen of its own it gets a `route`, which it has no use for. */
export function NotFound({ message }: { message?: string; route?: unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState icon="help-circle-outline" message={message ?? t('notFound.message')}>
        <Button
          primary
          label={t('openIndex')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Quran' } }] })}
        />
      </EmptyState>
    </Screen>
  );
}
