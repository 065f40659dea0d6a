import { parseEnv } from 'node:util';

import spawn from 'cross-spawn';
import which from 'which';

import { run, ScriptFailure, step } from './script';

/** The two settings that tell the app which Supabase to use, as environment variables. */
export type ServerSettings = {
  EXPO_PUBLIC_SUPABASE_URL: string;
  EXPO_PUBLIC_SUPABASE_ANON_KEY: string;
};

export const CLI_GUIDE = 'https://supabase.com/docs/guides/local-development';

export function hasSupabaseCli(): boolean {
  return which.sync('supabase', { nothrow: true }) !== null;
}

/** The variables that `supabase status` prints; empty if the emulator is not running. */
function readEmulatorStatus(): NodeJS.Dict<string> {
  const { status, stdout } = spawn.sync('supabase', ['status', '-o', 'env'], { encoding: 'utf8' });
  return status === 0 ? (parseEnv(stdout) as NodeJS.Dict<string>) : {};
}

/** The CLI's Docker stack has Studio and GraphQL. An emulator without Docker has neither. */
export function isEmulatorInDocker(): boolean {
  const { STUDIO_URL, GRAPHQL_URL } = readEmulatorStatus();
  return Boolean(STUDIO_URL ?? GRAPHQL_URL);
}

export function runningEmulator(): ServerSettings | undefined {
  const { API_URL, PUBLISHABLE_KEY, ANON_KEY } = readEmulatorStatus();
  const key = PUBLISHABLE_KEY ?? ANON_KEY;
  if (!API_URL || !key) return undefined;
  return { EXPO_PUBLIC_SUPABASE_URL: API_URL, EXPO_PUBLIC_SUPABASE_ANON_KEY: key };
}

/** An emulator may set up its data API on the first request, and fail requests that overlap it. */
function warmUpDataApi(settings: ServerSettings): void {
  const url = `${settings.EXPO_PUBLIC_SUPABASE_URL}/rest/v1/manifest`;
  const request = 'fetch(process.argv[1], { headers: { apikey: process.argv[2] } })';
  spawn.sync(process.execPath, ['--eval', request, url, settings.EXPO_PUBLIC_SUPABASE_ANON_KEY]);
}

/** Makes sure that the local Supabase is running, with every migration applied. Its data stays. */
export function startEmulator(): ServerSettings {
  if (!hasSupabaseCli()) {
    throw new ScriptFailure(`This command needs the Supabase CLI on PATH: ${CLI_GUIDE}`);
  }
  return step('Local Supabase', () => {
    run('supabase', ['start']);
    run('supabase', ['migration', 'up']);
    const settings = runningEmulator();
    if (!settings) {
      throw new ScriptFailure('The local Supabase gave no URL and key. See `supabase status`.');
    }
    warmUpDataApi(settings);
    return settings;
  });
}
