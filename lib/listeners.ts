export interface Listeners<Event> {
  subscribe: (listener: (event: Event) => void) => () => void;
  notify: (event: Event) => void;
}

/** The subscribe half of a store, in the shape that `useSyncExternalStore` takes. */
export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
