import { execFileSync } from 'node:child_process';

const cacheVersion = (url, key) =>
  execFileSync(process.execPath, ['--print', 'require("./metro.config").cacheVersion'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key },
  });

test('builds share a cache only when their Supabase settings are the same', () => {
  const first = cacheVersion('https://one.invalid', 'one');
  expect(cacheVersion('https://one.invalid', 'one')).toBe(first);
  expect(cacheVersion('https://two.invalid', 'one')).not.toBe(first);
  expect(cacheVersion('https://one.invalid', 'two')).not.toBe(first);
});
