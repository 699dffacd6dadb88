// The queue's order. An item is in it at most once.
type Repeat = 'off' | 'one' | 'all';

export interface Queue {
  itemIds: string[];
  index: number;
  /** Added by hand and not played yet. These survive when something else is started. */
  pickedIds: string[];
}

export const EMPTY_QUEUE: Queue = { itemIds: [], index: 0, pickedIds: [] };
export const MAX_PICKED = 1000;

export const currentOf = ({ itemIds, index }: Queue): string | undefined => itemIds[index];

const arranged = (itemIds: string[], current: string | undefined, pickedIds: string[]): Queue => ({
  itemIds,
  index: Math.max(0, itemIds.indexOf(current ?? '')),
  pickedIds: pickedIds.filter((id) => itemIds.includes(id)),
});

/** Starts an item, followed by the user's own picks and then by the rest of its series or Quran. */
export function startedWith(queue: Queue, id: string, sequelIds: string[]): Queue {
  const picked = queue.itemIds.filter((other) => queue.pickedIds.includes(other));
  return jumpedTo({ itemIds: [...new Set([id, ...picked, ...sequelIds])], index: 0, pickedIds: picked }, id);
}

export const jumpedTo = (queue: Queue, id: string): Queue =>
  arranged(
    queue.itemIds,
    id,
    queue.pickedIds.filter((other) => other !== id),
  );

/** A pick goes after the earlier picks, ahead of whatever joined the queue by itself. */
export function withPick(queue: Queue, id: string): Queue {
  const current = currentOf(queue);
  if (id === current) return queue;
  const itemIds = queue.itemIds.filter((other) => other !== id);
  const ahead = new Set([current, ...queue.pickedIds]);
  const place = itemIds.reduce((last, other, index) => (ahead.has(other) ? index + 1 : last), 0);
  itemIds.splice(place, 0, id);
  return arranged(itemIds, current, [...new Set([...queue.pickedIds, id])]);
}

export function withMoved(queue: Queue, id: string, step: 1 | -1): Queue {
  const from = queue.itemIds.indexOf(id);
  if (from < 0 || queue.itemIds[from + step] === undefined) return queue;
  const itemIds = queue.itemIds.filter((other) => other !== id);
  itemIds.splice(from + step, 0, id);
  return arranged(itemIds, currentOf(queue), queue.pickedIds);
}

/** When the current item goes, the next that stays takes its place, or else the last. */
export function keeping(queue: Queue, stays: (id: string) => boolean): Queue {
  const itemIds = queue.itemIds.filter(stays);
  const current = queue.itemIds.slice(queue.index).find(stays) ?? itemIds.at(-1);
  return arranged(itemIds, current, queue.pickedIds);
}

/** What the previous and next buttons lead to. */
export function neighbourOf({ itemIds, index }: Queue, step: 1 | -1, repeat: Repeat): string | undefined {
  return itemIds[repeat === 'all' ? (index + step + itemIds.length) % itemIds.length : index + step];
}

/** What plays when the current item ends. */
export const successorOf = (queue: Queue, repeat: Repeat): string | undefined =>
  repeat === 'one' ? currentOf(queue) : neighbourOf(queue, 1, repeat);
