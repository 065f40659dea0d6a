import { rmSync } from 'node:fs';

import { newTestLogin } from '../logins';
import { ScriptFailure } from '../script';
import { readDirectoryFiles } from './readDirectoryFiles';

const TEST_USERNAME_PREFIX = newTestLogin().username.replace(/ \S+$/, '');

/** Ignores a JWT with the role `anon`, which is the public key of an older project. */
function hasPrivateToken(text: string): boolean {
  return [...text.matchAll(/\.(eyJ[\w-]+)\./g)].some(
    ([, claims = '']) => !/"role":\s*"anon"/.test(Buffer.from(claims, 'base64url').toString()),
  );
}

// Match complete formats, not prefixes: Hermes bytecode concatenates all of its strings.
const SECRET_DETECTORS: Record<string, (text: string) => boolean> = {
  'a Supabase secret key': (text) => /sb_secret_[\w-]{20,24}_[\w-]{8}/.test(text),
  'a Supabase access token': (text) => /sbp_[\da-f]{40}/.test(text),
  'a service-role key or a sign-in token': hasPrivateToken,
  'a database password': (text) => /postgres(ql)?:\/\/[\w.-]+:[^\s@]+@/.test(text),
  'a private key': (text) => /-----BEGIN [A-Z ]*PRIVATE KEY-----/.test(text),
  'a test login': (text) => text.includes(TEST_USERNAME_PREFIX),
};

/** Deletes `buildDirectory` and throws if any file in it contains a secret. */
export function assertNoSecrets(buildDirectory: string): void {
  const findings = readDirectoryFiles(buildDirectory).flatMap(({ path, bytes }) => {
    const text = bytes.toString('latin1');
    return Object.entries(SECRET_DETECTORS)
      .filter(([, detectSecret]) => detectSecret(text))
      .map(([secret]) => `${path} contains ${secret}.`);
  });
  if (findings.length === 0) return;

  rmSync(buildDirectory, { recursive: true });
  throw new ScriptFailure(
    `${findings.join('\n')}\nThe build was deleted. The app takes only the publishable (anon) key.`,
  );
}
