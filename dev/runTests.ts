import { installChromiumIfMissing } from './chromium';
import { runningEmulator, startEmulator, type ServerSettings } from './emulator';
import { exportPhoneBundles, exportSite, TEST_SITE } from './exportApp';
import { namedInArguments, run, script, secondsSince, step } from './script';

let emulator: ServerSettings | undefined;

/** Tests make accounts, so they only ever get the local emulator, whatever the settings say. */
function localServer(): ServerSettings {
  return (emulator ??= startEmulator());
}

const CHECKS: Record<string, () => void> = {
  lint: () => run('npx', ['eslint', '--max-warnings', '0']),
  format: () => run('npx', ['prettier', '--check', '.']),
  types: () => run('npx', ['tsc', '--noEmit']),
  unused: () => run('npx', ['knip', '--no-progress']),
  // By default jest leaves one core idle, which is half of a small CI machine.
  unit: () => run('npx', ['jest', '--maxWorkers=100%'], localServer()),
  database: () => run('supabase', ['test', 'db'], localServer()),
  // A build needs only the URL and key, so it leaves a running emulator untouched.
  site: () => exportSite(TEST_SITE, runningEmulator() ?? localServer()),
  browser: () => {
    installChromiumIfMissing();
    run('npx', ['playwright', 'test'], localServer());
  },
  phones: exportPhoneBundles,
  cycles: () =>
    run('npx', ['eslint', '--rule', 'import/no-cycle: [error, {ignoreExternal: true}]']),
};

const USUAL_CHECKS = Object.keys(CHECKS).filter((name) => !['phones', 'cycles'].includes(name));

script(() => {
  const startMs = performance.now();
  for (const [name, check] of namedInArguments('check', CHECKS, USUAL_CHECKS)) step(name, check);
  console.log(`\nAll passed in ${secondsSince(startMs)}.`);
});
