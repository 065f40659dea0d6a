import { limits } from '@shared/limits';

// Congested Wi-Fi often accepts a connection and never responds.
const responseTimeoutMs = 8000;
// The response timeout of hosted Edge Functions.
const functionTimeoutMs = 150_000;
const minBytesPerMs = 16;

/** A synthetic status for "no response". No server sends it, and the SDK does not retry it. */
const noResponseStatus = 599;
// Restricted, rate-limited and paused. The gateway may send these with a non-JSON body.
const gatewayStatuses = [402, 429, 540];

export const isAuthRequest = (url: unknown): boolean => String(url).includes('/auth/v1/');

export function createErrorResponse(status = noResponseStatus): Response {
  return new Response('{}', { status, headers: { 'Content-Type': 'application/json' } });
}

/** The timeout for transferring `bytes` at `minBytesPerMs`. Defaults to the maximum track size. */
function getTransferTimeoutMs(bytes: number = limits.trackBytes): number {
  return Math.ceil(bytes / minBytesPerMs);
}

function getBodySize(body: RequestInit['body']): number | undefined {
  if (!body) return 0;
  if (typeof body === 'string') return body.length;
  return 'byteLength' in body ? body.byteLength : undefined;
}

// Module-level, so the listener's closure does not retain the request or response body.
function forwardAbort(request: AbortController, signal: AbortSignal | null | undefined): void {
  if (signal?.aborted) request.abort();
  else signal?.addEventListener('abort', () => request.abort());
}

function isOutage({ ok, status, headers }: Response, isAuth: boolean): boolean {
  const type = headers.get('Content-Type') ?? '';
  return ok ? type.includes('html') : !type.includes('json') || (isAuth && status >= 500);
}

/**
 * The `fetch` passed to the SDK. Adds timeouts and converts every outage to an error response: the
 * SDK would otherwise retry for 30 seconds, or parse a captive portal's page as data.
 */
export async function serverFetch(
  url: RequestInfo | URL,
  init: RequestInit = {},
  cancellation?: AbortSignal,
): Promise<Response> {
  const request = new AbortController();
  forwardAbort(request, init.signal);
  forwardAbort(request, cancellation);
  const isAuth = isAuthRequest(url);
  const timeoutMs = String(url).includes('/functions/v1/') ? functionTimeoutMs : responseTimeoutMs;
  const timer = setTimeout(
    () => request.abort(),
    timeoutMs + getTransferTimeoutMs(getBodySize(init.body)),
  );

  try {
    const response = await fetch(url, { ...init, signal: request.signal });
    const { status, headers } = response;
    if (isOutage(response, isAuth)) {
      request.abort();
      return createErrorResponse(gatewayStatuses.find((known) => known === status));
    }
    if (isAuth) return new Response((await response.text()) || null, { status, headers });
    const bodyMs = getTransferTimeoutMs(Number(headers.get('Content-Length')) || undefined);
    forwardAbort(request, AbortSignal.timeout(timeoutMs + bodyMs));
    return response;
  } catch {
    return createErrorResponse();
  } finally {
    clearTimeout(timer);
  }
}
