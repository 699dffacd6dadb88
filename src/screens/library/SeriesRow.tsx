// A series in the library, with how much of it has been heard.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Series } from '../../domain/catalog/catalog';
import { joinDetails } from '../../ui/listen/useCaption';
import { useSeriesProgress } from '../../ui/listen/useSeriesProgress';
import { Row } from '../../ui/Row';

export const SeriesRow = memo(function SeriesRow({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const { share, label } = useSeriesProgress(series);
  return (
    <Row
      icon="albums-outline"
      title={series.title}
      detail={joinDetails(t('series.episodes', { count: series.episodeIds.length }), share > 0 && label)}
      testID={`series-${series.id}`}
      onPress={() => navigation.navigate('Series', { id: series.id })}
    />
  );
});
