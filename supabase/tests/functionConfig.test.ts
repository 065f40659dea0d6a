import { existsSync, readdirSync, readFileSync } from 'node:fs';

import lockfile from '@/package-lock.json';

import denoConfig from '../functions/deno.json';

test.each(Object.values(denoConfig.imports))('%s has the version that tsc checks', (specifier) => {
  const [, name, version] = specifier.match(/^npm:(.+)@([\d.]+)/);
  expect(version).toBe(lockfile.packages[`node_modules/${name}`].version);
});

// Without `import_map`, `supabase functions deploy` does not find the shared deno.json.
test('config.toml sets the import map of every function', () => {
  const sections = readFileSync('supabase/config.toml', 'utf8').split(/^(?=\[)/m);
  const configuredNames = sections
    .filter((section) => section.includes('import_map = "./functions/deno.json"'))
    .map((section) => section.match(/^\[functions\.(.+)]/)[1]);
  const functionNames = readdirSync('supabase/functions').filter((name) =>
    existsSync(`supabase/functions/${name}/index.ts`),
  );
  expect(configuredNames.sort()).toEqual(functionNames.sort());
});
