import * as z from 'zod';

import { canonicalBandName } from './bandName';

const longestBandName = 120;
export const shortestPassword = 8;
// The server hashes with bcrypt, which reads no further than this.
const passwordBytes = 72;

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

export const signInSchema = z.object({
  bandName,
  password: password.min(1, 'Enter your password.'),
});

export const newAccountSchema = z.object({
  bandName: bandName.max(longestBandName, `Use at most ${longestBandName} characters.`),
  password: password
    .refine(
      (text) => [...text].length >= shortestPassword,
      `Use at least ${shortestPassword} characters.`,
    )
    .refine(
      (text) => new TextEncoder().encode(text).length <= passwordBytes,
      `Use at most ${passwordBytes} characters, or fewer with accents, other scripts or emoji.`,
    ),
});

export type Credentials = z.infer<typeof signInSchema>;
export type CredentialsSchema = z.ZodType<Credentials, Credentials>;
