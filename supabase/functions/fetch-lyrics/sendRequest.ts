import { type AddressPolicy, resolveAllowedHosts } from './addressPolicy.ts';

export interface Network extends AddressPolicy {
  /** Must send the `Host` header of `init`, which the standard `fetch` drops. */
  fetch: (url: URL, init: RequestInit) => Promise<Response>;
}

const REQUEST_HEADERS = {
  Accept: 'text/html, application/xhtml+xml, text/plain;q=0.9',
  'User-Agent': 'Mozilla/5.0 (compatible; Footlines lyrics import)',
};

/** Requests `url` if the address policy allows it. Follows no redirect. */
export async function sendRequest(
  url: URL,
  network: Network,
  signal: AbortSignal,
): Promise<Response> {
  const allowedHosts = await resolveAllowedHosts(url, network, signal);
  const init: RequestInit = { headers: REQUEST_HEADERS, redirect: 'manual', signal };
  // `fetch` takes the TLS server name from the URL, so https must keep the hostname. If that is
  // rebound to a private server, certificate validation fails before the request is sent.
  if (url.protocol === 'https:') return network.fetch(url, init);

  // An IP address in the URL prevents a second DNS lookup, which could return a private address.
  const headers = { ...REQUEST_HEADERS, Host: url.host };
  let lastError: unknown;
  for (const host of allowedHosts) {
    try {
      const pinnedUrl = new URL(`http://${host}${url.pathname}${url.search}`);
      return await network.fetch(pinnedUrl, { ...init, headers });
    } catch (error) {
      lastError = error;
    }
  }
  throw lastError;
}
