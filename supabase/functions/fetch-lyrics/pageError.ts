import { HttpError } from '../_shared/http.ts';
import type { WebPageErrorCode } from '../_shared/webPageProtocol.ts';

/** A failure of the requested page. Always HTTP 422, so a site's status is never taken for ours. */
export class PageError extends HttpError {
  constructor(code: WebPageErrorCode, message: string) {
    super(422, code, message);
  }
}
