import { installChromiumIfMissing } from './chromium';
import {
  CLI_GUIDE,
  hasSupabaseCli,
  runningEmulator,
  startEmulator,
  type ServerSettings,
} from './emulator';
import { exportPhoneBundles, exportSite, TEST_SITE } from './exportApp';
import { run, script, ScriptFailure, secondsSince, step } from './script';

let emulator: ServerSettings | undefined;

/** Tests make accounts, so they only ever get the local emulator, whatever the settings say. */
function localServer(): ServerSettings {
  if (!hasSupabaseCli()) {
    throw new ScriptFailure(`The tests need the Supabase CLI on PATH: ${CLI_GUIDE}`);
  }
  return (emulator ??= startEmulator());
}

const CHECKS: Record<string, () => void> = {
  lint: () => run('npx', ['eslint', '--max-warnings', '0']),
  format: () => run('npx', ['prettier', '--check', '.']),
  types: () => run('npx', ['tsc', '--noEmit']),
  unit: () => run('npx', ['jest'], localServer()),
  database: () => run('supabase', ['test', 'db'], localServer()),
  // A build needs only the URL and key, so it leaves a running emulator untouched.
  site: () => exportSite(TEST_SITE, runningEmulator() ?? localServer()),
  browser: () => {
    installChromiumIfMissing();
    run('npx', ['playwright', 'test'], localServer());
  },
  phones: exportPhoneBundles,
};

const ALL_NAMES = Object.keys(CHECKS);

script(() => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !ALL_NAMES.includes(name));
  if (unknown !== undefined) {
    throw new ScriptFailure(`There is no check "${unknown}". Choose from ${ALL_NAMES.join(', ')}.`);
  }
  const chosen = asked.length > 0 ? asked : ALL_NAMES.filter((name) => name !== 'phones');

  const startMs = performance.now();
  for (const [name, check] of Object.entries(CHECKS)) {
    if (chosen.includes(name)) step(name, check);
  }
  console.log(`\nAll passed in ${secondsSince(startMs)}.`);
});
