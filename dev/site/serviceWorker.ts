import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { readDirectoryFiles } from './readDirectoryFiles';

const WORKER_FILE = 'sw.js';
// Hosts do not serve their configuration files (.htaccess, _redirects); Expo's metadata is unused.
const EXCLUDED_PATHS = /(^|\/)\.|^_[^/]+$|^metadata\.json$/;

const computeSha256 = (content: Buffer | string): Buffer =>
  createHash('sha256').update(content).digest();

/** Writes the precaching service worker. No file in `siteDirectory` may change afterwards. */
export function writeServiceWorker(siteDirectory: string): void {
  const files = readDirectoryFiles(siteDirectory)
    .filter(({ path }) => path !== WORKER_FILE && !EXCLUDED_PATHS.test(path))
    .map(({ path, bytes }) => {
      const digest = computeSha256(bytes);
      return {
        url: `/${path}`,
        // With a revision, Workbox bypasses the HTTP cache, which may contain a wrong response.
        revision: digest.toString('hex'),
        // The browser rejects other content, such as a captive portal's page or the host's fallback.
        integrity: `sha256-${digest.toString('base64')}`,
      };
    });
  const FILES = JSON.stringify(files);

  buildSync({
    entryPoints: ['service-worker/index.ts'],
    outfile: join(siteDirectory, WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      FILES,
      VERSION: JSON.stringify(computeSha256(FILES).toString('hex')),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
