import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { colors } from '@/constants/colors';
import { description } from '@/package.json';

const MANIFEST_FILE = 'manifest.webmanifest';

const MANIFEST = {
  id: '/',
  name: 'Footlines',
  short_name: 'Footlines',
  description,
  lang: 'en-GB',
  start_url: '/',
  scope: '/',
  display: 'standalone',
  background_color: colors.page,
  theme_color: colors.page,
  // Opening the icon again brings back the running window, and its song, without a reload.
  launch_handler: { client_mode: 'focus-existing' },
  icons: [
    { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
    { src: '/icons/maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
  ],
};

/** Limits the hosts that the page can reach. The lyrics editor's frame needs inline script. */
function buildContentSecurityPolicy(supabaseUrl: string): string {
  const server = URL.canParse(supabaseUrl) ? new URL(supabaseUrl).origin : '';
  return [
    "default-src 'self' blob: data:",
    "script-src 'self' 'unsafe-inline' 'unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' blob: data: ${server}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
  ].join('; ');
}

/** Makes the exported page installable, and confines it to its own host and Supabase. */
export function addManifestAndPolicy(siteDirectory: string, supabaseUrl: string): void {
  writeFileSync(join(siteDirectory, MANIFEST_FILE), JSON.stringify(MANIFEST));

  const tags = [
    `<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(supabaseUrl)}" />`,
    `<link rel="manifest" href="/${MANIFEST_FILE}" />`,
    '<link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />',
  ];
  const indexPath = join(siteDirectory, 'index.html');
  const html = readFileSync(indexPath, 'utf8').replace('<title>', (title) => tags.join('') + title);
  writeFileSync(indexPath, html);
}
