// A bookmarked verse among the favourites.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verseKey, verseLabel, type VerseId } from '../../domain/quran/verses';
import { IconButton } from '../../ui/IconButton';
import { useOpenReader } from '../../ui/quran/useOpenReader';
import { useVerseText } from '../../ui/quran/useVerseText';
import { Row } from '../../ui/Row';

export function BookmarkRow({ verse, onRemove }: { verse: VerseId; onRemove(): void }): ReactElement {
  const { t } = useTranslation('saved');
  const { lookUp } = useOpenReader();
  const title = verseLabel(verse);
  return (
    <Row
      title={title}
      detail={useVerseText(verse).value?.bosnian}
      testID={`favourite-verse-${verseKey(verse, '-')}`}
      onPress={() => lookUp(verse)}
      trailing={
        <IconButton icon="bookmark" label={t('bookmark.remove', { verse: title })} onPress={onRemove} />
      }
    />
  );
}
