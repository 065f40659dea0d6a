import type { ServerSettings } from './emulator';
import { assertHermesCompatible } from './hermes/scanBundles';
import { run } from './script';
import { addManifestAndPolicy } from './site/page';
import { assertNoSecrets } from './site/secrets';
import { writeServiceWorker } from './site/serviceWorker';

/** Where the browser tests' build of the site goes. */
export const TEST_SITE = process.env.E2E_DIST ?? '.cache/test-site';
const PHONE_BUNDLES = '.cache/phones';

// An export needs no network, and takes its settings only from the caller.
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** The one web build: what is tested and measured is what gets published. */
export function exportSite(outputDirectory: string, settings: ServerSettings): void {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    ...OFFLINE_ENV,
    ...settings,
  });
  addManifestAndPolicy(outputDirectory, settings.EXPO_PUBLIC_SUPABASE_URL);
  writeServiceWorker(outputDirectory);
  assertNoSecrets(outputDirectory);
}

/** Bundling for phones catches imports that only the web accepts. */
export function exportPhoneBundles(): void {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  run(
    'npx',
    ['expo', 'export', ...platforms, ...bytecode, '--source-maps', '--output-dir', PHONE_BUNDLES],
    OFFLINE_ENV,
  );
  assertNoSecrets(PHONE_BUNDLES);
  assertHermesCompatible(PHONE_BUNDLES);
}
