export interface QueueItem {
  /** Two items that share one of these never run at the same time. */
  conflictKeys: string[];
}

export interface ConflictQueue<Item extends QueueItem> {
  add: (item: Item) => void;
  countQueuedItems: () => number;
  /** Takes the oldest items that conflict neither with each other nor with a running item. */
  take: (maxCount: number) => Item[];
  /** Marks a taken item as finished. */
  release: (item: Item) => void;
}

export function createConflictQueue<Item extends QueueItem>(): ConflictQueue<Item> {
  let queuedItems: Item[] = [];
  const runningKeys = new Set<string>();
  return {
    add(item) {
      queuedItems.push(item);
    },
    countQueuedItems: () => queuedItems.length,
    take(maxCount) {
      const takenItems: Item[] = [];
      const remainingItems: Item[] = [];
      // A skipped item reserves its keys, or a transfer between two busy cards would starve.
      const reservedKeys = new Set<string>();
      for (const item of queuedItems) {
        const canRun =
          takenItems.length < maxCount &&
          !item.conflictKeys.some((key) => runningKeys.has(key) || reservedKeys.has(key));
        (canRun ? takenItems : remainingItems).push(item);
        for (const key of item.conflictKeys) (canRun ? runningKeys : reservedKeys).add(key);
      }
      queuedItems = remainingItems;
      return takenItems;
    },
    release(item) {
      for (const key of item.conflictKeys) runningKeys.delete(key);
    },
  };
}
