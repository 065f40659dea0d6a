import { authenticateBand, type AuthenticatedBand } from '../_shared/authenticateBand.ts';
import { HttpError, parseJsonBody } from '../_shared/http.ts';
import {
  createFetchWithHostHeader,
  getEnv,
  getRequiredEnv,
  resolveHostname,
  serveFunction,
} from '../_shared/runtime.ts';
import { type WebPage, webPageRequestSchema } from '../_shared/webPageProtocol.ts';
import { parseTestHosts } from './addressPolicy.ts';
import { downloadPage } from './downloadPage.ts';
import { extractText } from './extractText.ts';

const testHosts = parseTestHosts(getEnv('FETCH_LYRICS_TEST_HOSTS'), getRequiredEnv('SUPABASE_URL'));
const network = { fetch: createFetchWithHostHeader(), resolveHostname, testHosts };

async function enforceRateLimit({ client }: AuthenticatedBand): Promise<void> {
  const { data: isAllowed } = await client.rpc('claim_page_fetch').throwOnError();
  if (isAllowed !== true) {
    throw new HttpError(429, 'rateLimited', 'The band has reached page_fetch_limit.');
  }
}

serveFunction(async (request) => {
  const band = await authenticateBand(request);
  const { url } = await parseJsonBody(request, webPageRequestSchema);
  await enforceRateLimit(band);
  const download = await downloadPage(url, network);
  const page: WebPage = { url: download.url, ...extractText(download) };
  return Response.json(page);
});
