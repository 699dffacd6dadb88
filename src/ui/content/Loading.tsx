// Stands in for content that is on its way.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text centered tone="soft" style={styles.loading}>
      {t('loading')}
    </Text>
  );
}

const styles = StyleSheet.create({ loading: { padding: 28 } });
