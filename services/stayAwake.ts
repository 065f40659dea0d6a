import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on until the returned function is called. `tag` must be the caller's own. */
export function stayAwake(tag: string): () => void {
  let lastCall = Promise.resolve();

  // In order, so a release cannot overtake its request. A browser may refuse either.
  function queue(call: (tag: string) => Promise<void>): void {
    lastCall = lastCall.then(() => call(tag)).catch(() => undefined);
  }

  queue(activateKeepAwakeAsync);
  // A browser drops the lock with a hidden tab, and Android with a restarted activity.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    queue(deactivateKeepAwake);
    queue(activateKeepAwakeAsync);
  });

  return () => {
    subscription.remove();
    queue(deactivateKeepAwake);
  };
}
