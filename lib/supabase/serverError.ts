import {
  FunctionsError,
  isAuthError,
  isAuthSessionMissingError,
  StorageApiError,
} from '@supabase/supabase-js';

import { type AccountErrorCode, AccountError } from '@/lib/account/accountError';

/** A normalized error response from Auth, PostgREST, Storage or an Edge Function. */
export class ServerError extends Error {
  override name = 'ServerError';

  constructor(
    /** The HTTP status, or 0 if the response was incomplete. */
    readonly status: number,
    readonly code: string | undefined,
    cause: Error,
  ) {
    super(cause.message, { cause });
  }
}

type SdkError = Error & { code?: string };
type SdkResponse = { data: unknown; error: SdkError | null; status?: number };

function toServerError(error: SdkError, status = 0): ServerError {
  if (isAuthSessionMissingError(error)) return new ServerError(400, 'session_not_found', error);
  if (isAuthError(error)) return new ServerError(error.status ?? 0, error.code, error);
  // Storage responds with HTTP 400 for most errors and puts the actual status in `statusCode`.
  if (error instanceof StorageApiError) {
    return new ServerError(Number(error.statusCode) || error.status, undefined, error);
  }
  if (error instanceof FunctionsError) {
    return new ServerError(error.context?.status ?? 0, undefined, error);
  }
  return new ServerError(status, error.code, error);
}

/** Returns `response.data`, or throws `response.error` as a `ServerError`. */
export function unwrapResponse<Result extends SdkResponse>(
  response: Result,
): Extract<Result, { error: null }>['data'] {
  if (response.error) throw toServerError(response.error, response.status);
  return response.data;
}

const errorCodesByServerCode = new Map<string | undefined, AccountErrorCode>([
  ['invalid_credentials', 'wrongCredentials'],
  ['user_already_exists', 'nameTaken'],
  ['email_exists', 'nameTaken'],
  ['weak_password', 'weakPassword'],
  ['same_password', 'samePassword'],
  ['current_password_invalid', 'wrongPassword'],
  ['signup_disabled', 'signUpDisabled'],
  // Auth validates deliverability and sends mail only when "Confirm email" is enabled.
  ['email_address_invalid', 'emailConfirmationEnabled'],
  ['email_address_not_authorized', 'emailConfirmationEnabled'],
  ['email_not_confirmed', 'emailConfirmationEnabled'],
  ['over_email_send_rate_limit', 'emailConfirmationEnabled'],
  // Only these codes mean that the session ended. A bare 401 can also mean a rotated API key.
  ['refresh_token_not_found', 'sessionEnded'],
  ['refresh_token_already_used', 'sessionEnded'],
  ['session_not_found', 'sessionEnded'],
  ['session_expired', 'sessionEnded'],
  ['user_not_found', 'sessionEnded'],
  ['PT401', 'sessionEnded'],
  ['PT403', 'reauthenticationRequired'],
]);

const errorCodesByStatus = new Map<number, AccountErrorCode>([
  [0, 'unreachable'],
  [402, 'paused'],
  [408, 'unreachable'],
  [429, 'rateLimited'],
  [540, 'paused'],
]);

/** Maps a `ServerError` to an `AccountError`. Returns any other error unchanged. */
export function toAccountError(error: unknown): unknown {
  if (!(error instanceof ServerError)) return error;
  return new AccountError(
    errorCodesByServerCode.get(error.code) ??
      errorCodesByStatus.get(error.status) ??
      (error.status >= 400 && error.status < 500 ? 'misconfigured' : 'unreachable'),
    { cause: error },
  );
}
