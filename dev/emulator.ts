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

export function runningEmulator(): ServerSettings | undefined {
  const { status, stdout } = spawn.sync('supabase', ['status', '-o', 'env'], { encoding: 'utf8' });
  if (status !== 0) return undefined;
  const { API_URL, PUBLISHABLE_KEY, ANON_KEY } = parseEnv(stdout) as NodeJS.Dict<string>;
  const key = PUBLISHABLE_KEY ?? ANON_KEY;
  if (!API_URL || !key) return undefined;
  return { EXPO_PUBLIC_SUPABASE_URL: API_URL, EXPO_PUBLIC_SUPABASE_ANON_KEY: key };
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
    if (settings) return settings;
    throw new ScriptFailure('The local Supabase gave no URL and key. See `supabase status`.');
  });
}
