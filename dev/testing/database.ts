import { parseEnv } from 'node:util';

import spawn from 'cross-spawn';
import postgres from 'postgres';

/** Connects to the running local emulator's database. The caller must call `end()`. */
export function connectDatabase(): postgres.Sql {
  const { stdout } = spawn.sync('supabase', ['status', '-o', 'env'], { encoding: 'utf8' });
  const { DB_URL } = parseEnv(stdout) as NodeJS.Dict<string>;
  if (!DB_URL) throw new Error('`supabase status` printed no DB_URL. Is the emulator running?');
  return postgres(DB_URL, { max: 1 });
}
