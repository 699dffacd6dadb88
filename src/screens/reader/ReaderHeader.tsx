// The Reader's header: the surah, juz and page, between the way back and the search.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { juzOf } from '../../domain/quran/pages';
import { surahOf } from '../../domain/quran/verses';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';
import { useGoBack } from '../../ui/useGoBack';
import { HEADER_HEIGHT } from './layout';
import { useSessionState } from './useSession';

function Whereabouts(): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const page = useSessionState((state) => state.page);
  const surah = useSessionState(({ verse }) => surahOf(verse));
  const juz = useSessionState(({ verse }) => juzOf(verse));
  const mode = useSessionState((state) => state.mode);
  return (
    <View style={styles.titles}>
      <Text role="heading" size="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {surah.name}
      </Text>
      <Text size="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`beforePage.${mode}`, { juz })}
        <Text size="caption" testID="reader-page" maxFontSizeMultiplier={1.3}>
          {page}
        </Text>
      </Text>
    </View>
  );
}

export const ReaderHeader = memo(function ReaderHeader({ hidden }: { hidden: boolean }): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, hidden && styles.hidden]}>
      <IconButton icon="arrow-back" label={t('common:back')} onPress={useGoBack('Quran')} />
      <Whereabouts />
      <IconButton icon="search-outline" label={t('search')} onPress={() => navigation.navigate('Search')} />
    </View>
  );
});

const useStyles = themedStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', height: HEADER_HEIGHT, paddingHorizontal: 8 },
  hidden: { display: 'none' },
  titles: { flex: 1, alignItems: 'center' },
}));
