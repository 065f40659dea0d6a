import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { newTestLogin } from '../logins';
import { assertNoSecrets } from './secrets';

const createKey = (kind) => `sb_${kind}_${'a'.repeat(22)}_${'b'.repeat(8)}`;
const createToken = (role) =>
  [{ alg: 'HS256' }, { iss: 'supabase', role }, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');

let buildDirectory;

/** As in bytecode: between other strings with no quotes, among bytes that are not text. */
function writeBundleContaining(text) {
  const bytes = Buffer.concat([
    Buffer.from([0xc6, 0x1f, 0, 0xff]),
    Buffer.from(`onPress${text}map`),
  ]);
  writeFileSync(join(buildDirectory, 'js', 'index.hbc'), bytes);
}

beforeEach(() => {
  buildDirectory = mkdtempSync(join(tmpdir(), 'footlines-'));
  mkdirSync(join(buildDirectory, 'js'));
});
afterEach(() => rmSync(buildDirectory, { recursive: true, force: true }));

test.each([
  ['a Supabase secret key', createKey('secret')],
  ['a Supabase access token', `sbp_${'0'.repeat(40)}`],
  ['a service-role key or a sign-in token', createToken('service_role')],
  ['a service-role key or a sign-in token', createToken('anon') + createToken('authenticated')],
  ['a database password', 'postgresql://postgres:made-up@db.invalid:5432/postgres'],
  ['a private key', '-----BEGIN EC PRIVATE KEY-----'],
  ['a test login', JSON.stringify(newTestLogin())],
])('a build with %s is rejected by file name, and deleted', (secret, text) => {
  writeBundleContaining(text);
  expect(() => assertNoSecrets(buildDirectory)).toThrow(
    `js/index.hbc contains ${secret}.\nThe build was deleted.`,
  );
  expect(existsSync(buildDirectory)).toBe(false);
});

test.each([
  ['the publishable key', createKey('publishable')],
  ['an anon token', createToken('anon')],
  ['code that only names the secret prefix', 'sb_secret_'],
])('a build with %s is kept', (_, text) => {
  writeBundleContaining(text);
  assertNoSecrets(buildDirectory);
  expect(existsSync(buildDirectory)).toBe(true);
});
