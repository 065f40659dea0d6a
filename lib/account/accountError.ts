import { Refusal } from '@/lib/refusal';

const contactOperator = 'Tell whoever runs Footlines for your band.';

const messages = {
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  paused: `The server is paused. ${contactOperator}`,
  rateLimited: 'Too many tries. Wait a few minutes, then try again.',
  misconfigured: `The server is set up wrongly and turned the app away. ${contactOperator}`,
  sessionEnded: 'This device’s sign-in has ended. Sign in again to sync.',
  cancelled: 'Cancelled.',

  signInUnreachable: 'The sign-in service cannot be reached. Check your connection and try again.',
  wrongCredentials: 'Wrong band username or password. Check both and try again.',
  nameTaken: 'That band username is already taken. Choose another, or sign in if it is yours.',
  weakPassword: 'That password is too easy to guess. Choose a longer, more varied one.',
  signUpDisabled: `The server is not taking new accounts. ${contactOperator}`,
  emailConfirmationEnabled: `The server is set up wrongly: “Confirm email” must be off. ${contactOperator}`,

  wrongCode: 'Wrong band username or recovery code. Only the newest code works, and only once.',
  wrongPassword: 'That is not the band’s current password.',
  samePassword: 'Choose a password that differs from the current one.',
  reauthenticationRequired: 'That took too long. Try again, to confirm the password afresh.',
  nameUsedLocally: 'This device holds another band’s songs under that username. Choose another.',
  noOrphanedLibrary:
    'This device holds no deleted account’s songs with that username and password.',
  tracksRemain: 'Some tracks could not be removed from the server. Try again.',
} as const;

export type AccountErrorCode = keyof typeof messages;

interface AccountErrorOptions extends ErrorOptions {
  /** Appended to the message, to describe a partial result. */
  detail?: string;
}

/** A failed server or account operation: branch on `code`, display `message`. */
export class AccountError extends Refusal {
  constructor(
    readonly code: AccountErrorCode,
    { detail, cause }: AccountErrorOptions = {},
  ) {
    super(detail ? `${messages[code]} ${detail}` : messages[code], { cause });
  }
}

export function getErrorCode(error: unknown): AccountErrorCode | undefined {
  return error instanceof AccountError ? error.code : undefined;
}
