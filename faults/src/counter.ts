/** A multiset of strings. */
export interface Counter {
  increment: (key: string) => void;
  getCount: (key: string) => number;
  listEntries: () => [key: string, count: number][];
}

export function createCounter(): Counter {
  const counts = new Map<string, number>();
  const getCount = (key: string): number => counts.get(key) ?? 0;
  return {
    increment: (key) => void counts.set(key, getCount(key) + 1),
    getCount,
    listEntries: () => [...counts],
  };
}
