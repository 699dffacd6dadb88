// One download: its size and state, a retry if it failed, and its delete button.
import { memo, type ReactElement } from 'react';
import type { AudioItem } from '../../domain/catalog/catalog';
import { formatBytes } from '../../domain/playback/format';
import { useAppSelector } from '../../state/hooks';
import { selectDownloadState, type Download } from '../../state/listening/downloads';
import { DeleteDownloadButton, DownloadButton } from '../../ui/listen/DownloadButton';
import { joinDetails } from '../../ui/listen/useCaption';
import { useDownloadLabel } from '../../ui/listen/useDownloadLabel';
import { usePlayOrOpen } from '../../ui/listen/usePlayOrOpen';
import { Row } from '../../ui/Row';

interface Props {
  id: string;
  download: Download;
  /** Undefined if the catalog no longer has it. It can still be deleted. */
  item: AudioItem | undefined;
}

export const DownloadRow = memo(function DownloadRow({ id, download, item }: Props): ReactElement {
  const failed = useAppSelector((state) => selectDownloadState(state, id) === 'failed');
  const label = useDownloadLabel(id);
  return (
    <Row
      testID={`downloaded-${id}`}
      title={download.title}
      detail={joinDetails(download.author, formatBytes(download.bytes), !download.done && label)}
      onPress={usePlayOrOpen(id)}
      trailing={
        <>
          {failed && item?.downloadable && <DownloadButton item={item} />}
          <DeleteDownloadButton id={id} title={download.title} icon="trash-outline" />
        </>
      }
    />
  );
});
