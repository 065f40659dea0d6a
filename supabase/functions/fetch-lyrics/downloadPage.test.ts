import { webPageLimits } from '../_shared/webPageProtocol';
import { parseTestHosts } from './addressPolicy';
import { downloadPage } from './downloadPage';

// Every test injects the resolver and `fetch`, so nothing is sent to any address in this file.
const PUBLIC_IP = '93.184.215.14';
const PUBLIC_IPV6 = '2606:2800:220:1::1';
const NON_PUBLIC_IPS = [
  ...['0.0.0.0', '10.0.0.1', '100.64.0.1', '127.0.0.1', '169.254.169.254', '172.16.0.1'],
  ...['192.0.0.1', '192.168.1.1', '198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
  ...['::', '::1', '::7f00:1', '::ffff:10.0.0.1', '64:ff9b::a00:1', '2001::1', '2002:a00:1::'],
  ...['fd00::1', 'fe80::1', 'fec0::1', 'ff02::1'],
];

const createPage = (body = 'Row me home', contentType = 'text/html') =>
  new Response(body, { headers: { 'Content-Type': contentType } });
const createRedirect = (location) => new Response(null, { status: 302, headers: { location } });

function createNetwork(...responses) {
  return {
    resolveHostname: jest.fn(async () => [PUBLIC_IP]),
    fetch: jest.fn(async () => responses.shift() ?? createPage()),
    testHosts: [],
  };
}

const getRequestedUrls = (network) => network.fetch.mock.calls.map(([url]) => url.href);
const getErrorCode = (network, address = 'https://lyrics.example/song') =>
  downloadPage(address, network).then(
    () => undefined,
    (error) => error.code,
  );

describe('addresses', () => {
  test('an address without a scheme uses https', async () => {
    const page = await downloadPage('lyrics.example/song', createNetwork());
    expect(page.url).toBe('https://lyrics.example/song');
  });

  test('an address without a scheme falls back to http', async () => {
    const network = createNetwork();
    network.fetch.mockRejectedValueOnce(new TypeError('Connection refused'));
    expect((await downloadPage('lyrics.example', network)).url).toBe('http://lyrics.example/');
  });

  test('an https address never falls back to http', async () => {
    const network = createNetwork();
    network.fetch.mockRejectedValueOnce(new TypeError('Connection refused'));
    expect(await getErrorCode(network)).toBe('unreachable');
  });

  test('accepts a public IPv6 address', async () => {
    const network = createNetwork();
    network.resolveHostname.mockResolvedValue([PUBLIC_IPV6]);
    expect(await getErrorCode(network)).toBeUndefined();
  });

  test.each([...NON_PUBLIC_IPS, 'not an IP'])(
    'rejects a hostname that also resolves to %s',
    async (ip) => {
      const network = createNetwork();
      network.resolveHostname.mockResolvedValue([PUBLIC_IP, ip]);
      expect(await getErrorCode(network)).toBe('blockedAddress');
      expect(network.fetch).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['fails', () => Promise.reject(new Error('SERVFAIL'))],
    ['returns no address', async () => []],
  ])('sends no request when the DNS lookup %s', async (_, resolveHostname) => {
    const network = { ...createNetwork(), resolveHostname };
    expect(await getErrorCode(network)).toBe('unreachable');
    expect(network.fetch).not.toHaveBeenCalled();
  });
});

describe.each([
  'file:///etc/hosts',
  'ftp://lyrics.example/',
  'https://user:secret@lyrics.example/',
  'https://lyrics.example:8443/',
  'http://127.0.0.1/',
  'http://2130706433/',
  'http://0x7f.1/',
  'http://[::ffff:127.0.0.1]/',
])('%s', (url) => {
  test('is rejected as the address', async () => {
    const network = createNetwork();
    expect(await getErrorCode(network, url)).toBe('blockedAddress');
    expect(network.fetch).not.toHaveBeenCalled();
  });

  test('is rejected as a redirect target', async () => {
    const network = createNetwork(createRedirect(url));
    expect(await getErrorCode(network)).toBe('blockedAddress');
    expect(network.fetch).toHaveBeenCalledTimes(1);
  });
});

describe('redirects', () => {
  test('fetch never follows one itself', async () => {
    const network = createNetwork();
    await downloadPage('lyrics.example', network);
    expect(network.fetch.mock.calls[0][1].redirect).toBe('manual');
  });

  test('a relative one is followed', async () => {
    const network = createNetwork(createRedirect('/new'));
    await downloadPage('lyrics.example/old', network);
    expect(getRequestedUrls(network)).toEqual([
      'https://lyrics.example/old',
      'https://lyrics.example/new',
    ]);
  });

  test('the hostname of each target is resolved and checked', async () => {
    const network = createNetwork(createRedirect('https://internal.example/'));
    network.resolveHostname.mockResolvedValueOnce([PUBLIC_IP]).mockResolvedValueOnce(['10.0.0.1']);
    expect(await getErrorCode(network)).toBe('blockedAddress');
    expect(network.fetch).toHaveBeenCalledTimes(1);
  });

  test('a loop ends', async () => {
    const network = createNetwork();
    network.fetch.mockImplementation(async () => createRedirect('/song'));
    expect(await getErrorCode(network)).toBe('tooManyRedirects');
  });
});

describe('DNS rebinding', () => {
  test.each([
    [PUBLIC_IP, `http://${PUBLIC_IP}/song?id=7`],
    [PUBLIC_IPV6, `http://[${PUBLIC_IPV6}]/song?id=7`],
  ])('an http request goes to the checked address %s', async (ip, expectedUrl) => {
    const network = createNetwork();
    network.resolveHostname.mockResolvedValueOnce([ip]).mockResolvedValue(['10.0.0.1']);
    await downloadPage('http://lyrics.example/song?id=7', network);
    expect(getRequestedUrls(network)).toEqual([expectedUrl]);
  });

  test('an http request names the site in its Host header', async () => {
    const network = createNetwork();
    await downloadPage('http://lyrics.example/song', network);
    expect(network.fetch.mock.calls[0][1].headers.Host).toBe('lyrics.example');
  });

  test('a redirect from https to http goes to the checked address', async () => {
    const network = createNetwork(createRedirect('http://other.example/new'));
    await downloadPage('https://lyrics.example/old', network);
    expect(getRequestedUrls(network)[1]).toBe(`http://${PUBLIC_IP}/new`);
  });

  test('a relative redirect keeps the Host header', async () => {
    const network = createNetwork(createRedirect('/new'));
    await downloadPage('http://lyrics.example/old', network);
    expect(network.fetch.mock.calls[1][1].headers.Host).toBe('lyrics.example');
  });

  test('a path that starts with two slashes cannot replace the checked address', async () => {
    const network = createNetwork();
    await downloadPage('http://lyrics.example//other.example/', network);
    expect(getRequestedUrls(network)).toEqual([`http://${PUBLIC_IP}//other.example/`]);
  });

  test('the next checked address is tried when a connection fails', async () => {
    const network = createNetwork();
    network.resolveHostname.mockResolvedValue([PUBLIC_IP, PUBLIC_IPV6]);
    network.fetch.mockRejectedValueOnce(new TypeError('Connection refused'));
    await downloadPage('http://lyrics.example/', network);
    expect(getRequestedUrls(network)).toEqual([`http://${PUBLIC_IP}/`, `http://[${PUBLIC_IPV6}]/`]);
  });
});

describe('test hosts', () => {
  test('a hosted project ignores the setting', () => {
    expect(parseTestHosts('127.0.0.1:8190', 'https://project.supabase.co')).toEqual([]);
  });

  test('only the listed port is exempt', async () => {
    const testHosts = parseTestHosts('127.0.0.1:8190', 'http://kong:8000');
    const network = { ...createNetwork(), testHosts };
    expect(await getErrorCode(network, 'http://127.0.0.1:8190/')).toBeUndefined();
    expect(await getErrorCode(network, 'http://127.0.0.1:8191/')).toBe('blockedAddress');
  });
});

describe('responses', () => {
  test.each([
    [202, 'unexpectedStatus'],
    [403, 'siteRefused'],
    [404, 'notFound'],
    [429, 'siteRefused'],
    [500, 'unexpectedStatus'],
  ])('HTTP %i is reported as %s', async (status, expectedCode) => {
    expect(await getErrorCode(createNetwork(new Response('', { status })))).toBe(expectedCode);
  });

  test.each(['application/pdf', 'image/svg+xml', 'application/json', ''])(
    'rejects the content type "%s"',
    async (contentType) => {
      expect(await getErrorCode(createNetwork(createPage('x', contentType)))).toBe('notText');
    },
  );

  test('accepts a body of exactly the size limit', async () => {
    const page = createPage(new Uint8Array(webPageLimits.sizeBytes));
    expect(await getErrorCode(createNetwork(page))).toBeUndefined();
  });

  test('stops reading an endless body', async () => {
    const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(65_536)) });
    expect(await getErrorCode(createNetwork(createPage(body)))).toBe('tooLarge');
  });

  test.each([
    ['no declaration', 'text/html;', Buffer.from('café’s')],
    ['the header', 'text/html; charset=ISO-8859-1', Buffer.from('caf\xE9\x92s', 'latin1')],
    [
      'the header over a meta tag',
      'text/html; charset="utf-8"',
      Buffer.from('<meta charset=latin1>café’s'),
    ],
    [
      'a late meta tag',
      'text/html',
      Buffer.from(`${' '.repeat(2000)}<meta charset=windows-1252>caf\xE9\x92s`, 'latin1'),
    ],
    ['a byte order mark', 'text/plain', Buffer.from('\uFEFFcafé’s', 'utf16le')],
  ])('decodes by %s', async (_, contentType, body) => {
    const page = await downloadPage('lyrics.example', createNetwork(createPage(body, contentType)));
    expect(page.source).toMatch(/café’s$/);
  });
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const waitForAbort = (signal) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

  test.each([
    ['the DNS lookup', { resolveHostname: (_, signal) => waitForAbort(signal) }],
    ['the headers', { fetch: (_, { signal }) => waitForAbort(signal) }],
    [
      'the body',
      {
        fetch: async (_, { signal }) =>
          createPage(new ReadableStream({ pull: () => waitForAbort(signal) })),
      },
    ],
  ])('covers %s', async (_, stalledStep) => {
    const errorCode = getErrorCode({ ...createNetwork(), ...stalledStep });
    await jest.advanceTimersByTimeAsync(webPageLimits.timeoutMs);
    expect(await errorCode).toBe('timeout');
  });
});
