import { serveSite } from './serveSite';

let server;
let port;

beforeAll(async () => {
  server = await serveSite('public', 0);
  port = server.address().port;
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
});

test('every route gets the page', async () => {
  const response = await fetch(`http://127.0.0.1:${port}/song/new?from=home`);
  expect(await response.text()).toContain('<div id="root">');
});

test('a missing script is not answered with the page', async () => {
  const response = await fetch(`http://127.0.0.1:${port}/_expo/gone.js`);
  expect(response.status).toBe(404);
});

test('a port in use is reported, not swapped for another', async () => {
  await expect(serveSite('public', port)).rejects.toThrow(`Port ${port} is in use.`);
});
