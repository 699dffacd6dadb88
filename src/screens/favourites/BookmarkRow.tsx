// A bookmarked verse among the favourites.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verseKey, verseLabel, type VerseId } from '../../domain/quran/verses';
import { bookmarkRemoved } from '../../state/bookmarks';
import { useAppDispatch } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { useOpenReader } from '../../ui/quran/useOpenReader';
import { useVerseText } from '../../ui/quran/useVerseText';
import { Row } from '../../ui/Row';

export function BookmarkRow({ verse }: { verse: VerseId }): ReactElement {
  const { t } = useTranslation('dhikr');
  const dispatch = useAppDispatch();
  const { lookUp } = useOpenReader();
  const title = verseLabel(verse);
  return (
    <Row
      title={title}
      detail={useVerseText(verse).value?.bosnian}
      testID={`favourite-verse-${verseKey(verse, '-')}`}
      onPress={() => lookUp(verse)}
      trailing={
        <IconButton
          icon="bookmark"
          label={t('favourites.removeVerse', { title })}
          onPress={() => dispatch(bookmarkRemoved(verse))}
        />
      }
    />
  );
}
