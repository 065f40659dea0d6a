/// <reference lib="webworker" />
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
// Defined at build time by writeServiceWorker.
declare const VERSION: string;
declare const FILES: PrecacheEntry[];

// One cache per version, so that cleanup cannot delete files of a version that is still installing.
const CACHE_PREFIX = 'footlines-app-';
const cacheName = CACHE_PREFIX + VERSION;

// Only the build's own files are cached. Requests to Supabase are not intercepted.
const controller = new PrecacheController({ cacheName });
controller.precache(FILES);
registerRoute(new PrecacheRoute(controller));
registerRoute(new NavigationRoute(controller.createHandlerBoundToURL('/index.html')));

async function deleteOutdatedCaches(): Promise<void> {
  const oldestFirst = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
  const earlier = oldestFirst.slice(0, oldestFirst.indexOf(cacheName));
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

// clients.claim() makes the first page load work offline without a reload.
self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([self.clients.claim(), deleteOutdatedCaches()]));
});

/** Another tab may be playing or editing, and needs the cached files of the old version. */
async function activateIfOnlyClient(reply: MessagePort | undefined): Promise<void> {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const isOnlyClient = windows.filter(({ frameType }) => frameType !== 'nested').length <= 1;
  if (isOnlyClient) await self.skipWaiting();
  else reply?.postMessage('otherTabsOpen');
}

// The app posts only one message type: the request to activate this version.
self.addEventListener('message', (event) => event.waitUntil(activateIfOnlyClient(event.ports[0])));
