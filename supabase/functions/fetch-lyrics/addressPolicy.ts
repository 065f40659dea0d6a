import ipaddr from 'ipaddr.js';

import { PageError } from './pageError.ts';

export interface AddressPolicy {
  /** Returns every IPv4 and IPv6 address of `hostname`. */
  resolveHostname: (hostname: string, signal: AbortSignal) => Promise<string[]>;
  /** `hostname:port` values that are exempt from the port and IP address checks. */
  testHosts: readonly string[];
}

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Parses FETCH_LYRICS_TEST_HOSTS. A hosted project, whose `supabaseUrl` is https, ignores it. */
export function parseTestHosts(setting: string | undefined, supabaseUrl: string): string[] {
  return setting && supabaseUrl.startsWith('http://') ? setting.split(',') : [];
}

function isPublicIp(ip: string): boolean {
  if (!ipaddr.isValid(ip)) return false;
  const address = ipaddr.parse(ip);
  // `range` also reports unassigned IPv6 space, such as ::7f00:1, as unicast.
  if (address.kind() === 'ipv6' && !address.match(GLOBAL_UNICAST_IPV6)) return false;
  return address.range() === 'unicast';
}

/**
 * Returns the IP addresses of `url` as URL hosts, or `url.host` itself for a test host. Throws unless
 * `url` is http(s) on its default port, and all its IP addresses are public.
 */
export async function resolveAllowedHosts(
  url: URL,
  policy: AddressPolicy,
  signal: AbortSignal,
): Promise<string[]> {
  if (!['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    throw new PageError('blockedAddress', 'Expected an http(s) URL without credentials.');
  }
  if (policy.testHosts.includes(url.host)) return [url.host];
  if (url.port !== '') {
    throw new PageError('blockedAddress', `Expected the default port, received ${url.port}.`);
  }

  const hostname = url.hostname.replace(/^\[(.*)]$/, '$1');
  const ips = ipaddr.isValid(hostname)
    ? [hostname]
    : await policy.resolveHostname(hostname, signal);
  if (ips.length === 0) throw new PageError('unreachable', `${hostname} has no IP address.`);
  if (!ips.every(isPublicIp)) {
    throw new PageError('blockedAddress', `${hostname} has a non-public IP address.`);
  }
  return ips.map((ip) => (ipaddr.IPv6.isValid(ip) ? `[${ip}]` : ip));
}
