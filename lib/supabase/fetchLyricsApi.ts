import {
  type WebPage,
  webPageErrorSchema,
  type WebPageRequest,
  webPageSchema,
} from '@shared/webPageProtocol';
import { FunctionsHttpError } from '@supabase/supabase-js';

import { WebImportError } from '@/lib/import/web/webImportError';

import type { BandConnection } from './bandClient';
import { unwrapResponse } from './serverError';

// The platform's response when a function exceeds its CPU or memory limit.
const RESOURCE_LIMIT_STATUS = 546;

export async function fetchWebPage(
  { client }: BandConnection,
  body: WebPageRequest,
): Promise<WebPage> {
  const result = await client.functions.invoke('fetch-lyrics', { body });
  if (result.response?.status === RESOURCE_LIMIT_STATUS) throw new WebImportError('tooLarge');
  if (result.error instanceof FunctionsHttpError) {
    const pageError = webPageErrorSchema.safeParse(await result.error.context.json());
    if (pageError.success) throw new WebImportError(pageError.data.code);
  }
  return webPageSchema.parse(unwrapResponse(result));
}
