import { once } from 'node:events';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

import { TEST_SITE } from '@/dev/exportApp';
import { readDirectoryFiles } from '@/dev/site/readDirectoryFiles';
import { writeServiceWorker } from '@/dev/site/serviceWorker';

import { test as bandTest } from './band';

/** A web server for one test. Playwright's `route` cannot intercept service worker downloads. */
interface Host {
  url: string;
  /** Routes requests that match `paths` to `responder`, until `clearFault` is called. */
  injectFault(responder: RequestListener, paths?: RegExp): void;
  clearFault(): void;
  /** Replaces the site with a version whose scripts all end in `.next.js`. */
  publishUpdate(): void;
}

const createHtmlResponder =
  (html: () => string): RequestListener =>
  (_, response) =>
    response
      .writeHead(200, { 'content-type': 'text/html', 'cache-control': 'max-age=600' })
      .end(html());

export const faults = {
  noNetwork: (request) => request.socket.destroy(),
  hanging: () => undefined,
  captivePortal: createHtmlResponder(() => '<h1>Join the pub Wi-Fi</h1>'),
  indexFallback: createHtmlResponder(() => readFileSync(join(TEST_SITE, 'index.html'), 'utf8')),
  developmentServer: sirv('public', { single: true, dev: true }),
} satisfies Record<string, RequestListener>;

function renameScripts(site: string): void {
  const renamed = (text: string): string => text.replace(/(-[\da-f]{32})\.js/g, '$1.next.js');
  for (const { path, bytes } of readDirectoryFiles(site).filter(({ path }) =>
    /\.(js|html)$/.test(path),
  )) {
    rmSync(join(site, path));
    writeFileSync(join(site, renamed(path)), renamed(bytes.toString()));
  }
}

export async function waitUntilPrecached(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** A signed-in test with the service worker enabled. It starts on Home, after precaching. */
export const test = bandTest.extend<{ host: Host }>({
  serviceWorkers: 'allow',
  baseURL: ({ host }, provide) => provide(host.url),
  page: async ({ page }, provide) => {
    await waitUntilPrecached(page);
    await provide(page);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  host: async ({}, provide, testInfo) => {
    const site = testInfo.outputPath('site');
    cpSync(TEST_SITE, site, { recursive: true });
    const serve = sirv(site, { single: true, dev: true });
    let respond: RequestListener = serve;
    const server = createServer((request, response) => respond(request, response));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    await provide({
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      injectFault(responder, paths = /^/) {
        respond = (request, response) =>
          (paths.test(request.url ?? '') ? responder : serve)(request, response);
      },
      clearFault() {
        respond = serve;
      },
      publishUpdate() {
        renameScripts(site);
        writeServiceWorker(site);
      },
    });

    server.close().closeAllConnections();
    rmSync(site, { recursive: true });
  },
});
