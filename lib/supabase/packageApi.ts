import { type PackagePlan, packagePlanSchema, type PackageRequest } from '@shared/packageProtocol';
import type { SupabaseClient } from '@supabase/supabase-js';

import { AccountError } from '@/lib/account/accountError';
import { Refusal } from '@/lib/refusal';

import type { BandConnection } from './bandClient';
import { createMemoryStorage, withClient } from './client';
import { unwrapResponse } from './serverError';
import { serverFetch } from './serverFetch';
import type { ServerSettings } from './serverSettings';

const functionName = 'build-package';

type FunctionResult = Awaited<ReturnType<SupabaseClient['functions']['invoke']>>;

interface PartOptions {
  settings: ServerSettings;
  request: PackageRequest;
  signal: AbortSignal;
}

function unwrapFunctionResult(result: FunctionResult): unknown {
  if (result.response?.status === 409) {
    throw new Refusal('Another device changed the account during the download. Try again.');
  }
  return unwrapResponse(result);
}

export async function fetchPackagePlan(
  { client }: BandConnection,
  maxPartBytes: number,
): Promise<PackagePlan> {
  const body: PackageRequest = { output: 'plan', maxPartBytes };
  const result = await client.functions.invoke(functionName, { body });
  return packagePlanSchema.parse(unwrapFunctionResult(result));
}

/**
 * Returns one part's zip as a stream. `invoke` would buffer all of it, so this call uses a client
 * whose custom `fetch` keeps the body and passes the SDK an empty response.
 */
export async function openPackagePart(
  { client, bandId }: BandConnection,
  { settings, request, signal }: PartOptions,
): Promise<ReadableStream<Uint8Array>> {
  const { session } = unwrapResponse(await client.auth.getSession());
  if (session?.user.id !== bandId) throw new AccountError('sessionEnded');
  const headers = { Authorization: `Bearer ${session.access_token}` };

  let zipResponse: Response | undefined;
  const fetchAndKeepBody: typeof fetch = async (url, init) => {
    const response = await serverFetch(url, init, signal);
    if (!response.ok) return response;
    zipResponse = response;
    return new Response('');
  };
  const result = await withClient(
    settings,
    { storage: createMemoryStorage(), fetch: fetchAndKeepBody },
    ({ functions }) => functions.invoke(functionName, { body: request, headers }),
  );
  unwrapFunctionResult(result);
  if (!zipResponse?.body) throw new AccountError('unreachable');
  return zipResponse.body;
}
