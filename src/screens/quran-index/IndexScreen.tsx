// The Quran's index: search, where to continue, and every surah and juz.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectMode } from '../../state/places';
import { FolderTabs } from '../../ui/FolderTabs';
import { contentStyles, Screen } from '../../ui/Screen';
import { QuranSearch } from '../../ui/search/QuranSearch';
import { IndexTitle } from './IndexTitle';
import { JuzList } from './JuzList';
import { Places } from './Places';
import { SurahList } from './SurahList';

const FOLDERS = ['surahs', 'juzs'] as const;

export function IndexScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [folder, setFolder] = useState<(typeof FOLDERS)[number]>('surahs');
  const [query, setQuery] = useState('');
  const mode = useAppSelector(selectMode);
  const searching = query.trim() !== '';
  const tabs = FOLDERS.map((value) => ({ value, label: t(`index.${value}`), testID: `folder-${value}` }));
  return (
    <Screen
      tab
      list
      title={t('index.title')}
      header={<IndexTitle compact={searching} />}
      folders={!searching && <FolderTabs tabs={tabs} value={folder} onChange={setFolder} />}
    >
      <QuranSearch query={query} onChangeQuery={setQuery} mode={mode}>
        <ScrollView
          key={folder}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyles.list}
        >
          <Places />
          {folder === 'surahs' ? <SurahList /> : <JuzList />}
        </ScrollView>
      </QuranSearch>
    </Screen>
  );
}
