// Only the development server serves this file: a build writes the real service worker over it.
// It unregisters the worker of a production build on the same port, which would serve stale code.
async function unregisterWorker() {
  // A tab that reloads during activation registers this worker again, and is not yet its client.
  await self.clients.claim();
  await self.registration.unregister();
  // If this file is deployed by mistake, it must not reload a page during a song.
  if (self.location.protocol === 'https:') return;
  for (const tab of await self.clients.matchAll()) void tab.navigate(tab.url);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(unregisterWorker()));
