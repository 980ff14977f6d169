import { useSyncExternalStore } from 'react';

/** One value that code outside React sets and components watch. */
export function createStore<T>(initial: T) {
  let value = initial;
  const listeners = new Set<() => void>();
  const get = () => value;

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    get,
    set(next: T) {
      value = next;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
