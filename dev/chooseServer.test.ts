import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Stands in for the CLI, since the real emulator must keep running for the other tests.
const CLI = `#!/bin/sh
echo "$*" >> calls
case "$1" in
  start) : > running ;;
  status) [ -f running ] && printf 'API_URL="http://emulator.invalid"\\nANON_KEY="local"\\n' ;;
esac
`;

const settings = (url, key) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: key,
});
const EMULATOR = settings('http://emulator.invalid', 'local');
const DOT_ENV = 'EXPO_PUBLIC_SUPABASE_URL=https://file.invalid\nEXPO_PUBLIC_SUPABASE_ANON_KEY=file';

let project;
const write = (name, text = '') => writeFileSync(join(project, name), text, { mode: 0o755 });
const commandsRun = () =>
  readFileSync(join(project, 'calls'), 'utf8')
    .split('\n')
    .filter((call) => call && !call.startsWith('status'));

function launch(env = {}) {
  const main = `
    const { chooseServer } = require(${JSON.stringify(require.resolve('./chooseServer'))});
    const { script } = require(${JSON.stringify(require.resolve('./script'))});
    script(() => console.log(JSON.stringify(chooseServer('production'))));`;
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--require', require.resolve('tsx/cjs'), '--eval', main],
    { cwd: project, env: { PATH: project, ...env }, encoding: 'utf8' },
  );
  const lines = (text) => text.trim().split('\n');
  return status === 0 ? JSON.parse(lines(stdout).at(-1)) : { advice: lines(stderr) };
}

beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'footlines-'));
  write('supabase', CLI);
  write('calls');
});
afterEach(() => rmSync(project, { recursive: true }));

test('settings in .env are used, and the emulator is left alone', () => {
  write('.env', DOT_ENV);
  expect(launch()).toEqual(settings('https://file.invalid', 'file'));
  expect(commandsRun()).toEqual([]);
});

test('the environment wins over .env', () => {
  write('.env', DOT_ENV);
  const fromShell = settings('https://shell.invalid', 'shell');
  expect(launch(fromShell)).toEqual(fromShell);
});

test('with an unfilled copy of .env.example, the emulator is started and migrated, not reset', () => {
  write('.env', readFileSync('.env.example', 'utf8'));
  expect(launch()).toEqual(EMULATOR);
  expect(commandsRun()).toEqual(['start', 'migration up']);
});

test('one setting without the other is refused by name', () => {
  const { advice } = launch({ EXPO_PUBLIC_SUPABASE_URL: 'https://shell.invalid' });
  expect(advice[0]).toBe('EXPO_PUBLIC_SUPABASE_ANON_KEY is not set.');
});

test('with neither settings nor the CLI, two lines say what to do', () => {
  rmSync(join(project, 'supabase'));
  expect(launch().advice).toEqual([
    expect.stringContaining('.env.example'),
    expect.stringContaining('install the Supabase CLI'),
  ]);
});
