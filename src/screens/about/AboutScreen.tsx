// The privacy rule, who wrote the texts, and the credit for every source.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['prayer', 'common']);
  const sections = Object.values(t('about.sections', { returnObjects: true }));
  return (
    <Screen title={t('common:more.About')}>
      <Text size="title" centered>
        {t('common:appName')}
      </Text>
      <Text tone="soft" centered>
        {t('about.intro')}
      </Text>
      {sections.map(({ title, paragraphs }) => (
        <Card key={title}>
          <Text role="heading" size="label">
            {title}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
