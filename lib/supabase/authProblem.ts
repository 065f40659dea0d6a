import { type AuthError, isAuthApiError } from '@supabase/supabase-js';

import type { AccountProblem } from '@/lib/account/accountRefusal';

const problemsByCode = new Map<AuthError['code'], AccountProblem>([
  ['invalid_credentials', 'wrongCredentials'],
  ['user_already_exists', 'nameTaken'],
  ['email_exists', 'nameTaken'],
  ['weak_password', 'weakPassword'],
  ['signup_disabled', 'signUpsClosed'],
  // The server checks that an address takes mail, and sends any, only with "Confirm email" on.
  ['email_address_invalid', 'confirmsEmail'],
  ['email_address_not_authorized', 'confirmsEmail'],
  ['email_not_confirmed', 'confirmsEmail'],
  ['over_email_send_rate_limit', 'confirmsEmail'],
]);

const problemsByStatus = new Map<AuthError['status'], AccountProblem>([
  [402, 'paused'],
  [429, 'tooManyTries'],
  [540, 'paused'],
]);

/** What an Auth error means for a band. An answer that is not Auth's own counts as no answer. */
export function authProblem(error: AuthError): AccountProblem {
  return (
    problemsByCode.get(error.code) ??
    problemsByStatus.get(error.status) ??
    (isAuthApiError(error) ? 'wrongSetUp' : 'unreachable')
  );
}
