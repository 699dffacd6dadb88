// A search box over lessons, topics or questions. While nothing is typed, it shows its children.
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchArticles, type Article } from '../../domain/dhikr/learn';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { ItemRow } from './ItemRow';

interface Props {
  label: string;
  articles: readonly Article[];
  children: ReactNode;
}

export function ArticleSearch({ label, articles, children }: Props): ReactElement {
  const { t } = useTranslation('dhikr');
  const [query, setQuery] = useState('');
  const found = query.trim() ? searchArticles(articles, query) : undefined;
  return (
    <>
      <SearchField label={label} value={query} onChangeText={setQuery} testID="learn-search" />
      <View>{found?.map((article) => <ItemRow key={article.id} item={article} />) ?? children}</View>
      {found?.length === 0 && <EmptyState icon="search-outline" message={t('learn.nothingFound')} />}
    </>
  );
}
