import { limits } from '@shared/limits';

import { sendFormData } from './sendFormData';
import { rejectOnAbort, responseTimeoutMs } from './timeouts';

// The response timeout of hosted Edge Functions.
const functionTimeoutMs = 150_000;
// `fetch` reports no upload progress, so an upload's timeout is derived from its size.
const minUploadBytesPerMs = 16;
// Progress events count bytes that enter the send buffer, which a slow connection takes long to drain.
const uploadIdleTimeoutMs = 60_000;

/** A synthetic status for "no response". No server sends it, and the SDK does not retry it. */
const noResponseStatus = 599;
// Restricted, rate-limited and paused. The gateway may send these with a non-JSON body.
const gatewayStatuses = [402, 429, 540];

/** Reads a response body. Must call `onChunk` for each chunk, which restarts the idle timeout. */
export type BodyConsumer<Result> = (
  body: ReadableStream<Uint8Array>,
  onChunk: () => void,
) => Promise<Result>;

export function createErrorResponse(status = noResponseStatus): Response {
  return new Response('{}', { status, headers: { 'Content-Type': 'application/json' } });
}

/** A body of unknown size, such as a stream, counts as the largest track. */
function estimateBodySize(body: RequestInit['body']): number {
  if (!body) return 0;
  if (typeof body === 'string') return body.length;
  if (body instanceof Blob) return body.size;
  if (body instanceof FormData) {
    return [...body.values()].reduce((total, part) => total + estimateBodySize(part), 0);
  }
  return 'byteLength' in body ? body.byteLength : limits.trackBytes;
}

/** True for a captive portal's page, a proxy's error page, and an Auth 5xx. */
function isOutage(url: string, { ok, status, headers }: Response): boolean {
  const contentType = headers.get('Content-Type') ?? '';
  if (ok) return contentType.includes('html');
  return !contentType.includes('json') || (url.includes('/auth/v1/') && status >= 500);
}

/**
 * Buffers the body of `response` by draining a clone. It must be read as a stream: on Android,
 * `text()` and `arrayBuffer()` of expo/fetch never settle if the connection fails or is aborted.
 */
async function bufferBody(response: Response, onProgress: () => void): Promise<void> {
  const reader = response.clone().body?.getReader();
  if (!reader) return;
  do {
    onProgress();
  } while (!(await reader.read()).done);
}

/**
 * The `fetch` passed to the SDK. Adds an idle timeout and converts every outage to an error
 * response: the SDK would otherwise retry for 30 seconds, or parse a captive portal's page as data.
 * With `consumeBody`, a successful body is streamed to it, and the returned response is empty.
 */
export async function fetchFromServer(
  input: RequestInfo | URL,
  init: RequestInit = {},
  callerSignal?: AbortSignal,
  consumeBody?: BodyConsumer<unknown>,
): Promise<Response> {
  const url = String(input);
  const controller = new AbortController();
  const { signal } = controller;
  const abortRequest = (): void => controller.abort();
  // Forwarded by listener, because `AbortSignal.any` requires Safari 17.4.
  const sourceSignals = [init.signal, callerSignal].filter((source) => !!source);
  if (sourceSignals.some((source) => source.aborted)) return createErrorResponse();
  sourceSignals.forEach((source) => source.addEventListener('abort', abortRequest));

  const idleTimeoutMs = url.includes('/functions/v1/') ? functionTimeoutMs : responseTimeoutMs;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  function sendRequest(): Promise<Response> {
    const { body } = init;
    const totalTimeoutMs = idleTimeoutMs + estimateBodySize(body) / minUploadBytesPerMs;
    // The SDK sends a browser's track as FormData. Node has no XMLHttpRequest.
    if (body instanceof FormData && typeof XMLHttpRequest !== 'undefined') {
      const timeoutMs = Math.min(totalTimeoutMs, uploadIdleTimeoutMs);
      restartTimer(timeoutMs);
      return sendFormData(url, { ...init, body, signal }, () => restartTimer(timeoutMs));
    }
    restartTimer(totalTimeoutMs);
    return fetch(url, { ...init, signal });
  }

  try {
    const response = await sendRequest();
    if (isOutage(url, response)) {
      abortRequest();
      return createErrorResponse(gatewayStatuses.find((status) => status === response.status));
    }
    const onChunk = (): void => restartTimer(idleTimeoutMs);
    const abortError = new Error('Aborted while reading the response body.');
    if (consumeBody && response.ok && response.body) {
      await rejectOnAbort(consumeBody(response.body, onChunk), signal, abortError);
      return new Response('');
    }
    await rejectOnAbort(bufferBody(response, onChunk), signal, abortError);
    return response;
  } catch {
    return createErrorResponse();
  } finally {
    clearTimeout(timer);
    sourceSignals.forEach((source) => source.removeEventListener('abort', abortRequest));
  }
}
