/** Congested Wi-Fi often accepts a connection and never responds. */
export const responseTimeoutMs = 8000;

/** Settles like `promise`, or rejects with `abortError` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
  abortError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const onAbort = (): void => reject(abortError);
    if (signal?.aborted) onAbort();
    signal?.addEventListener('abort', onAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', onAbort));
  });
}
