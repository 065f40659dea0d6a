import type { AppUpdates } from '@/lib/appUpdates';
import { createListeners } from '@/lib/listeners';

// Some private windows have no service workers, and in development one would serve stale code.
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

const listeners = createListeners();

let registration: ServiceWorkerRegistration | undefined;
let initialWorker: ServiceWorker | null | undefined;

// `ready` needs no network, whereas `register` can queue behind a check that hangs.
void workers?.ready.then((current) => {
  registration = current;
  initialWorker = current.active;
  const watchInstallingWorker = (): void =>
    current.installing?.addEventListener('statechange', () => listeners.notify());
  current.addEventListener('updatefound', watchInstallingWorker);
  watchInstallingWorker();
  listeners.notify();
});

export const appUpdates: AppUpdates = {
  download() {
    workers
      ?.register('/sw.js')
      .then((current) => current.update())
      // Offline, the cached version keeps running and the next call retries.
      .catch(() => undefined);
  },

  isReady: () => !!registration?.waiting || registration?.active !== initialWorker,

  subscribe: listeners.subscribe,

  activate: () =>
    new Promise((resolve) => {
      const waiting = registration?.waiting;
      if (!waiting) return resolve('activated');
      waiting.addEventListener('statechange', () => {
        if (waiting.state === 'activated') resolve('activated');
      });
      const replyChannel = new MessageChannel();
      replyChannel.port1.onmessage = () => resolve('otherTabsOpen');
      waiting.postMessage('activate', [replyChannel.port2]);
    }),
};
