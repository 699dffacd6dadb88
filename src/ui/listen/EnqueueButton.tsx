// Adds a recording to the queue without interrupting what is playing.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioItem } from '../../domain/catalog/catalog';
import { currentOf, MAX_PICKED, withPick } from '../../domain/playback/queue';
import { useAppStore } from '../../state/hooks';
import { queueChanged, selectListening } from '../../state/listening/queue';
import { IconButton } from '../IconButton';
import { showToast } from '../toast';

export function EnqueueButton({ item: { id, title } }: { item: AudioItem }): ReactElement {
  const { t } = useTranslation('listen');
  const store = useAppStore();
  function enqueue(): void {
    const { queue } = selectListening(store.getState());
    if (currentOf(queue) === id) return showToast(t('item.alreadyCurrent'));
    if (queue.pickedIds.length >= MAX_PICKED) return showToast(t('item.queueFull', { limit: MAX_PICKED }));
    store.dispatch(queueChanged((current) => withPick(current, id)));
    showToast(t('item.enqueued'));
  }
  return (
    <IconButton
      icon="add-circle-outline"
      label={t('item.enqueue', { title })}
      testID={`enqueue-${id}`}
      onPress={enqueue}
    />
  );
}
