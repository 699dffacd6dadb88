// The Quran's index: where to continue, and every surah and juz.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FolderTabs } from '../../ui/FolderTabs';
import { contentStyles, Screen } from '../../ui/Screen';
import { IndexTitle } from './IndexTitle';
import { JuzList } from './JuzList';
import { Places } from './Places';
import { SurahList } from './SurahList';

const FOLDERS = ['surahs', 'juzs'] as const;

export function IndexScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [folder, setFolder] = useState<(typeof FOLDERS)[number]>('surahs');
  const tabs = FOLDERS.map((value) => ({ value, label: t(`index.${value}`), testID: `folder-${value}` }));
  return (
    <Screen
      tab
      list
      title={t('index.title')}
      header={<IndexTitle compact={false} />}
      folders={<FolderTabs tabs={tabs} value={folder} onChange={setFolder} />}
    >
      <ScrollView key={folder} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyles.list}>
        <Places />
        {folder === 'surahs' ? <SurahList /> : <JuzList />}
      </ScrollView>
    </Screen>
  );
}
