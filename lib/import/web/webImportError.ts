import { type WebPageErrorCode, webPageLimits } from '@shared/webPageProtocol';

import { type AccountErrorCode, getErrorCode } from '@/lib/account/accountError';
import { explain, Refusal } from '@/lib/refusal';

const pageMessages: Record<WebPageErrorCode, string> = {
  blockedAddress: 'That address does not lead to a public web page.',
  unreachable: 'That site cannot be reached. Check the address.',
  timeout: `That site took more than ${webPageLimits.timeoutMs / 1000} seconds to answer.`,
  tooManyRedirects: 'That address keeps forwarding to another one.',
  siteRefused: 'That site does not let other apps read its pages.',
  notFound: 'That site has no page at this address. Check the address.',
  unexpectedStatus: 'That site answered with an error. It may work again later.',
  notText: 'That address is a file, such as a PDF or a picture, and not a web page.',
  tooLarge: 'That page is too large to import.',
  rateLimited: 'Your band has imported many pages in a short time. Try again in 10 minutes.',
};

const accountMessages = new Map<AccountErrorCode | undefined, string>([
  ['unreachable', 'The Footlines server cannot be reached. Importing needs a connection.'],
  ['sessionEnded', 'This device’s sign-in has ended. To import, sign in again from Home.'],
]);

/** An error code from `fetch-lyrics`, with its user-facing message. */
export class WebImportError extends Refusal {
  constructor(readonly code: WebPageErrorCode) {
    super(pageMessages[code]);
  }
}

export function getWebImportMessage(error: unknown): string {
  return accountMessages.get(getErrorCode(error)) ?? explain(error);
}
