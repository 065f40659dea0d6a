import { randomBytes } from 'node:crypto';

export interface TestLogin {
  username: string;
  password: string;
}

/** The band that `npm run demo` creates on the local emulator. */
export const DEMO_LOGIN: TestLogin = { username: 'The Spare Keys', password: 'porch-light' };

/** A login that no band has yet, so tests share an emulator with a developer's own bands. */
export function newTestLogin(name = 'Test Band'): TestLogin {
  return {
    username: `${name} ${randomBytes(4).toString('hex')}`,
    password: randomBytes(12).toString('base64url'),
  };
}
