import * as z from 'zod';

import { createHandler, HttpError, parseJsonBody } from './http.ts';

const sendRequest = (handlePost, init) =>
  createHandler(handlePost)(new Request('http://localhost/', { method: 'POST', ...init }));

const echoCount = async (request) =>
  Response.json(await parseJsonBody(request, z.object({ count: z.int().default(1) })));

test('a preflight request succeeds without calling the handler', async () => {
  const handlePost = jest.fn();
  const response = await sendRequest(handlePost, { method: 'OPTIONS' });
  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Headers')).toContain('authorization');
  expect(handlePost).not.toHaveBeenCalled();
});

test('a method other than POST returns 405', async () => {
  expect((await sendRequest(echoCount, { method: 'GET' })).status).toBe(405);
});

test('an HttpError becomes a JSON response with CORS headers', async () => {
  const response = await sendRequest(() => Promise.reject(new HttpError(409, 'stale', 'Stale.')));
  expect(response.status).toBe(409);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(await response.json()).toEqual({ code: 'stale', message: 'Stale.' });
});

test('an unexpected error is logged and its message is not sent', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const response = await sendRequest(() => Promise.reject(new Error('secret')));
  expect(response.status).toBe(500);
  expect(await response.text()).not.toContain('secret');
  expect(logError).toHaveBeenCalledTimes(1);
  logError.mockRestore();
});

test('an empty body takes the defaults of the schema', async () => {
  expect(await (await sendRequest(echoCount)).json()).toEqual({ count: 1 });
});

test.each(['{', '{"count":"two"}'])('the invalid body %s returns 400', async (body) => {
  expect((await sendRequest(echoCount, { body })).status).toBe(400);
});
