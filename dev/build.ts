import { loadProjectEnv } from '@expo/env';

import { exportSite } from './exportApp';
import { script, step } from './script';

script(() => {
  const env = { ...process.env };
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true, systemEnv: env });
  const { EXPO_PUBLIC_SUPABASE_URL = '', EXPO_PUBLIC_SUPABASE_ANON_KEY = '' } = env;
  step('Web build', () =>
    exportSite('dist', { EXPO_PUBLIC_SUPABASE_URL, EXPO_PUBLIC_SUPABASE_ANON_KEY }),
  );
});
