import * as z from 'zod';

import { canonicalBandName } from './bandName';

const maxBandNameLength = 120;
export const minPasswordLength = 8;
// The server hashes with bcrypt, which reads no further than this.
export const maxPasswordBytes = 72;
const codeLength = 20;

// Postgres cannot store NUL or half a surrogate pair, and no control character can be shown.
const unstorable = /[\u0000-\u001f\u007f-\u009f]/g;
const unpairedSurrogates = /[\ud800-\udfff]/gu;

const bandName = z
  .string()
  .overwrite((typed) => typed.replace(unpairedSurrogates, '').replace(unstorable, ' '))
  .trim()
  .refine((name) => canonicalBandName(name) !== '', 'Enter your band username.');

// Keyboards differ in how they compose é, and the whole band shares one password.
const password = z.string().normalize('NFC');

const knownPassword = password.min(1, 'Enter your password.');
const newPassword = password
  .refine(
    (text) => [...text].length >= minPasswordLength,
    `Use at least ${minPasswordLength} characters.`,
  )
  .refine(
    (text) => new TextEncoder().encode(text).length <= maxPasswordBytes,
    `Use at most ${maxPasswordBytes} characters, or fewer with accents, other scripts or emoji.`,
  );

// The server normalizes case, spaces and dashes. This validates only the length.
const code = z
  .string()
  .normalize('NFKC')
  // Accepts the whole shared message, in which the code follows the last colon.
  .overwrite((typed) => typed.slice(typed.lastIndexOf(':') + 1))
  .overwrite((typed) => typed.replace(/[^0-9a-z]/gi, ''))
  .length(codeLength, `Enter the ${codeLength} letters and digits of your recovery code.`);

export const signInSchema = z.object({ bandName, password: knownPassword });
export const newAccountSchema = z.object({
  bandName: bandName.max(maxBandNameLength, `Use at most ${maxBandNameLength} characters.`),
  password: newPassword,
});
export const recoverySchema = z.object({ bandName, code, password: newPassword });
export const confirmationSchema = z.object({ password: knownPassword });
export const passwordChangeSchema = z.object({
  currentPassword: knownPassword,
  password: newPassword,
});

export type Credentials = z.infer<typeof signInSchema>;
export type Recovery = z.infer<typeof recoverySchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
