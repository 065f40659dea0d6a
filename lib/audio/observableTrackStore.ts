import { createListeners } from '@/lib/listeners';

import type { TrackStore } from './trackStore';

export interface ObservableTrackStore extends TrackStore {
  /** Calls `listener` after a file is stored or removed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function observeTrackStore(store: TrackStore): ObservableTrackStore {
  const { subscribe, notify } = createListeners();
  return {
    ...store,
    subscribe,
    keep: (...parameters) => store.keep(...parameters).then(notify),
    remove: (hash) => store.remove(hash).then(notify),
  };
}
