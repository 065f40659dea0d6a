import { clearFaults, injectFault } from '@/dev/testing/networkFaults';

import { fetchFromServer } from './serverFetch';

const origin = 'https://band.example';
const noResponseStatus = 599;

function respondAfter(delayMs) {
  injectFault(
    origin,
    (_forward, { signal }) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve(Response.json({})), delayMs);
        signal.addEventListener('abort', () => reject(signal.reason));
      }),
  );
}

/** Sends the headers immediately, then one of `chunks` every `intervalMs`. */
function streamResponse(chunks, intervalMs) {
  injectFault(origin, async (_forward, { signal }) => {
    const body = new ReadableStream({
      start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
      async pull(stream) {
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        stream.enqueue(new TextEncoder().encode(chunks.shift()));
        if (chunks.length === 0) stream.close();
      },
    });
    return new Response(body);
  });
}

async function fetchAndAdvance(path, elapsedMs, init?) {
  const response = fetchFromServer(origin + path, init);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return response;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  clearFaults();
});

it('times out within 10 seconds if no headers arrive', async () => {
  respondAfter(60_000);
  expect((await fetchAndAdvance('/auth/v1/token', 9999)).status).toBe(noResponseStatus);
});

it('times out within 10 seconds if the body stalls', async () => {
  streamResponse(['[]'], 60_000);
  expect((await fetchAndAdvance('/rest/v1/songs', 9999)).status).toBe(noResponseStatus);
});

it('completes a slow download while chunks keep arriving', async () => {
  streamResponse(Array(100).fill('é'), 5000);
  const response = await fetchAndAdvance('/storage/v1/object/audio/track', 500_000);
  expect(await response.text()).toBe('é'.repeat(100));
});

it('streams each chunk to consumeBody as it arrives', async () => {
  streamResponse(Array(3).fill('a'), 100_000);
  const chunkTimesMs = [];
  const startMs = Date.now();
  const response = fetchFromServer(
    `${origin}/functions/v1/zip`,
    {},
    undefined,
    async (body, onChunk) => {
      const reader = body.getReader();
      while (!(await reader.read()).done) {
        onChunk();
        chunkTimesMs.push(Date.now() - startMs);
      }
    },
  );
  await jest.advanceTimersByTimeAsync(300_000);
  expect((await response).status).toBe(200);
  expect(chunkTimesMs).toEqual([100_000, 200_000, 300_000]);
});

it('allows five minutes for a 5 MB upload', async () => {
  respondAfter(300_000);
  const init = { method: 'POST', body: new Uint8Array(5_000_000) };
  expect((await fetchAndAdvance('/storage/v1/object/audio/track', 300_000, init)).status).toBe(200);
});

it('derives the timeout of a FormData upload from the size of its parts', async () => {
  respondAfter(60_000);
  const body = new FormData();
  body.append('track', new Blob([new Uint8Array(160_000)]));
  const response = await fetchAndAdvance('/storage/v1/object/audio/track', 60_000, { body });
  expect(response.status).toBe(noResponseStatus);
});

describe('a 50 MB upload in a browser', () => {
  const body = new FormData();
  body.append('', new Blob([new Uint8Array(50_000_000)]));
  let request;

  class FakeXmlHttpRequest extends EventTarget {
    upload = new EventTarget();
    status = 0;
    open = jest.fn();
    setRequestHeader = jest.fn();
    send = jest.fn(() => (request = this));
    abort = jest.fn(() => this.dispatchEvent(new Event('loadend')));
  }

  function sendResponse(status, responseText = '{}', contentType = 'application/json') {
    Object.assign(request, { status, responseText, getResponseHeader: () => contentType });
    request.dispatchEvent(new Event('loadend'));
  }

  const url = `${origin}/storage/v1/object/audio/track`;
  const startUpload = (signal?) =>
    fetchFromServer(url, { method: 'POST', headers: { Authorization: 'Bearer a' }, body }, signal);

  beforeEach(() => {
    globalThis.XMLHttpRequest = FakeXmlHttpRequest;
  });
  afterEach(() => {
    delete globalThis.XMLHttpRequest;
  });

  it('sends the method, headers and body that the SDK passed', () => {
    void startUpload();
    expect(request.open).toHaveBeenCalledWith('POST', url);
    expect(request.setRequestHeader.mock.calls).toEqual([['authorization', 'Bearer a']]);
    expect(request.send.mock.calls[0][0]).toBe(body);
  });

  it('times out after 60 seconds without progress', async () => {
    const response = startUpload();
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await response).status).toBe(noResponseStatus);
  });

  it('continues for two hours while it makes progress', async () => {
    const response = startUpload();
    for (let elapsedMs = 0; elapsedMs < 7_200_000; elapsedMs += 50_000) {
      await jest.advanceTimersByTimeAsync(50_000);
      request.upload.dispatchEvent(new Event('progress'));
    }
    sendResponse(200);
    expect((await response).status).toBe(200);
  });

  it('is aborted by the caller’s signal', () => {
    const controller = new AbortController();
    void startUpload(controller.signal);
    controller.abort();
    expect(request.abort).toHaveBeenCalled();
  });

  it('returns the status and body of a Storage error', async () => {
    const pendingResponse = startUpload();
    sendResponse(400, '{"statusCode":"409"}');
    const response = await pendingResponse;
    expect([response.status, await response.json()]).toEqual([400, { statusCode: '409' }]);
  });

  it('returns a status that allows no body', async () => {
    const response = startUpload();
    sendResponse(204, '');
    expect((await response).status).toBe(204);
  });

  it('treats a captive portal’s page as no response', async () => {
    const response = startUpload();
    sendResponse(200, '<html></html>', 'text/html');
    expect((await response).status).toBe(noResponseStatus);
  });
});

it('allows two minutes for an Edge Function', async () => {
  respondAfter(120_000);
  expect((await fetchAndAdvance('/functions/v1/build-package', 120_000)).status).toBe(200);
});
