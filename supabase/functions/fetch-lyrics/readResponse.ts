import { Buffer } from 'node:buffer';

import { parse as parseContentType } from 'content-type';
import { decodeBuffer } from 'encoding-sniffer';

import { type WebPageErrorCode, webPageLimits } from '../_shared/webPageProtocol.ts';
import { PageError } from './pageError.ts';

export interface PageContent {
  source: string;
  isHtml: boolean;
}

const HTML_TYPES = ['text/html', 'application/xhtml+xml'];
// Many pages declare their charset later than the 1,024 bytes that the HTML standard allows.
const CHARSET_SCAN_BYTES = 65_536;

const errorCodesByStatus = new Map<number, WebPageErrorCode>([
  [401, 'siteRefused'],
  [403, 'siteRefused'],
  [404, 'notFound'],
  [406, 'siteRefused'],
  [410, 'notFound'],
  [429, 'siteRefused'],
  [451, 'siteRefused'],
]);

/** Counts the decompressed bytes, since `Content-Length` may be absent or count compressed ones. */
async function readBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > webPageLimits.sizeBytes) {
      throw new PageError('tooLarge', `The body exceeds ${webPageLimits.sizeBytes} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the decoded body of an HTTP 200 text response. Throws a `PageError` for any other. */
export async function readResponse(response: Response): Promise<PageContent> {
  if (response.status !== 200) {
    const code = errorCodesByStatus.get(response.status) ?? 'unexpectedStatus';
    throw new PageError(code, `Expected HTTP 200, received ${response.status}.`);
  }
  const { type, parameters } = parseContentType(response.headers.get('Content-Type') ?? '');
  const isHtml = HTML_TYPES.includes(type);
  if (!isHtml && type !== 'text/plain') {
    throw new PageError('notText', `Expected HTML or plain text, received "${type}".`);
  }
  const source = decodeBuffer(await readBody(response), {
    transportLayerEncodingLabel: parameters.charset,
    maxBytes: CHARSET_SCAN_BYTES,
    defaultEncoding: 'utf-8',
  });
  return { source, isHtml };
}
