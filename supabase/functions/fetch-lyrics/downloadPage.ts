import { hasScheme, webPageLimits } from '../_shared/webPageProtocol.ts';
import { PageError } from './pageError.ts';
import { type PageContent, readResponse } from './readResponse.ts';
import { type Network, sendRequest } from './sendRequest.ts';

interface DownloadedPage extends PageContent {
  url: string;
}

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Follows redirects itself, so that every target is checked before it is requested. */
async function followRedirects(
  initialUrl: URL,
  network: Network,
  signal: AbortSignal,
): Promise<Response> {
  let url = initialUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await sendRequest(url, network, signal);
    const location = response.headers.get('Location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) return response;
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new PageError('tooManyRedirects', `More than ${MAX_REDIRECT_COUNT} redirects.`);
}

async function downloadUrl(
  href: string,
  network: Network,
  signal: AbortSignal,
): Promise<DownloadedPage> {
  try {
    const url = new URL(href);
    const response = await followRedirects(url, network, signal);
    return { url: url.href, ...(await readResponse(response)) };
  } catch (error) {
    if (error instanceof PageError) throw error;
    throw signal.aborted
      ? new PageError('timeout', `No complete response in ${webPageLimits.timeoutMs} ms.`)
      : new PageError('unreachable', 'The DNS lookup or the connection failed.');
  }
}

async function downloadWithHttpFallback(
  address: string,
  network: Network,
  signal: AbortSignal,
): Promise<DownloadedPage> {
  try {
    return await downloadUrl(`https://${address}`, network, signal);
  } catch (error) {
    if (!(error instanceof PageError) || error.code !== 'unreachable') throw error;
    return downloadUrl(`http://${address}`, network, signal);
  }
}

/**
 * Downloads a public text page, or throws a `PageError`. An `address` without a scheme is tried
 * with https and then with http. One timeout covers all lookups, requests and the body.
 */
export async function downloadPage(address: string, network: Network): Promise<DownloadedPage> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), webPageLimits.timeoutMs);
  const download = hasScheme(address) ? downloadUrl : downloadWithHttpFallback;
  try {
    return await download(address, network, controller.signal);
  } finally {
    clearTimeout(timer);
    // Closes the connection of a response whose body was not read to the end.
    controller.abort();
  }
}
