import type { ServerSettings } from './emulator';
import { run } from './script';

/** Where the browser tests' build of the site goes. */
export const TEST_SITE = process.env.E2E_DIST ?? '.cache/test-site';

// An export needs no network, and takes its settings only from the caller.
const SEALED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

export function exportSite(folder: string, settings: ServerSettings): void {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder], {
    ...SEALED,
    ...settings,
  });
}

/** Bundling for phones catches imports that only the web accepts. */
export function exportPhoneBundles(): void {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  run(
    'npx',
    ['expo', 'export', ...platforms, ...bytecode, '--output-dir', '.cache/phones'],
    SEALED,
  );
}
