import { loadProjectEnv } from '@expo/env';

import { CLI_GUIDE, hasSupabaseCli, startEmulator, type ServerSettings } from './emulator';
import { ScriptFailure } from './script';

/** The server named in the environment or in .env; failing that, the local emulator. */
export function chooseServer(mode: 'development' | 'production'): ServerSettings {
  const env = { ...process.env };
  loadProjectEnv(process.cwd(), { mode, silent: true, systemEnv: env });
  const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key } = env;

  if (url && key) return { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key };
  if (url || key) {
    const missing = url ? 'EXPO_PUBLIC_SUPABASE_ANON_KEY' : 'EXPO_PUBLIC_SUPABASE_URL';
    throw new ScriptFailure(
      `${missing} is not set.\nSet both Supabase settings, or neither to use the local emulator.`,
    );
  }
  if (hasSupabaseCli()) return startEmulator();
  throw new ScriptFailure(
    'Set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY in .env (see .env.example),\n' +
      `or install the Supabase CLI to use a local emulator: ${CLI_GUIDE}`,
  );
}
