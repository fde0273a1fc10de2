import { useSyncExternalStore } from 'react';

interface Slot<Content> {
  get: () => Content | null;
  set: (content: Content | null) => void;
  useContent: () => Content | null;
}

/** One value that any code can set and one mounted host shows. */
export function createSlot<Content>(): Slot<Content> {
  const listeners = new Set<() => void>();
  let content: Content | null = null;
  const get = (): Content | null => content;
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    get,
    set(next) {
      content = next;
      listeners.forEach((listener) => listener());
    },
    useContent: () => useSyncExternalStore(subscribe, get),
  };
}
