import { useSyncExternalStore } from 'react';

/** One value that components follow, and that code outside React can read and set. */
export interface Store<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

/** A store that survives a reload. */
export function createPersistentStore(storageKey: string): Store<string | undefined> {
  const store = createStore(localStorage.getItem(storageKey) ?? undefined);
  store.subscribe(() => {
    const value = store.getValue();
    if (value === undefined) localStorage.removeItem(storageKey);
    else localStorage.setItem(storageKey, value);
  });
  return store;
}

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
