function createResponse(request: XMLHttpRequest): Response {
  const headers = { 'Content-Type': request.getResponseHeader('Content-Type') ?? '' };
  // With status 204, the constructor throws unless the body is null.
  return new Response(request.responseText || null, { status: request.status, headers });
}

/**
 * Sends a multipart request as `fetch` would, through XMLHttpRequest, which also reports upload
 * progress. The response has no header but `Content-Type`.
 */
export async function sendFormData(
  url: string,
  { method = 'POST', headers, body, signal }: RequestInit & { body: FormData; signal: AbortSignal },
  onUploadProgress: () => void,
): Promise<Response> {
  const request = new XMLHttpRequest();
  request.open(method, url);
  new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
  request.upload.addEventListener('progress', onUploadProgress);
  signal.addEventListener('abort', () => request.abort());
  await new Promise((resolve) => {
    request.addEventListener('loadend', resolve);
    request.send(body);
  });
  if (request.status === 0) throw new TypeError(`${method} ${url} failed or was aborted.`);
  return createResponse(request);
}
