import { type PackagePlan, packagePlanSchema, type PackageRequest } from '@shared/packageProtocol';
import type { SupabaseClient } from '@supabase/supabase-js';

import { AccountError } from '@/lib/account/accountError';
import { Refusal } from '@/lib/refusal';

import type { BandConnection } from './bandClient';
import { createMemoryStorage, withClient } from './client';
import { unwrapResponse } from './serverError';
import { type BodyConsumer, fetchFromServer } from './serverFetch';
import type { ServerSettings } from './serverSettings';

const functionName = 'build-package';

type FunctionResult = Awaited<ReturnType<SupabaseClient['functions']['invoke']>>;

interface PartOptions<Result> {
  settings: ServerSettings;
  request: PackageRequest;
  signal: AbortSignal;
  consumeBody: BodyConsumer<Result>;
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
 * Streams one part's zip to `consumeBody` and returns its result. `invoke` would buffer the whole
 * zip, so this call uses its own client, whose `fetch` diverts the body.
 */
export async function downloadPackagePart<Result>(
  { client, bandId }: BandConnection,
  { settings, request, signal, consumeBody }: PartOptions<Result>,
): Promise<Result> {
  const { session } = unwrapResponse(await client.auth.getSession());
  if (session?.user.id !== bandId) throw new AccountError('sessionEnded');
  const headers = { Authorization: `Bearer ${session.access_token}` };

  let consumption: Promise<Result> | undefined;
  const streamingFetch: typeof fetch = (url, init) =>
    fetchFromServer(url, init, signal, (body, onChunk) => {
      consumption = consumeBody(body, onChunk);
      return consumption;
    });
  const result = await withClient(
    settings,
    { storage: createMemoryStorage(), fetch: streamingFetch },
    ({ functions }) => functions.invoke(functionName, { body: request, headers }),
  );
  // If `consumeBody` failed, its error is more specific than the one in `result`.
  if (consumption) return consumption;
  unwrapFunctionResult(result);
  throw new AccountError('unreachable');
}
