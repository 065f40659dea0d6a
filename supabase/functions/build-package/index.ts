import { authenticateBand } from '../_shared/authenticateBand.ts';
import { HttpError, parseJsonBody } from '../_shared/http.ts';
import { type PackagePlan, packageRequestSchema } from '../_shared/packageProtocol.ts';
import { serveFunction } from '../_shared/runtime.ts';
import { planParts } from './planParts.ts';
import { readInventory } from './readInventory.ts';
import { streamPart } from './streamPart.ts';

serveFunction(async (request) => {
  const band = await authenticateBand(request);
  const body = await parseJsonBody(request, packageRequestSchema);
  const { version, items } = await readInventory(band);
  if (body.version !== undefined && body.version !== version) {
    throw new HttpError(409, 'versionMismatch', `The current version is ${version}.`);
  }

  const parts = planParts(items, body.maxPartBytes);
  if (body.output === 'plan') {
    const plan: PackagePlan = { version, partSizes: parts.map((part) => part.sizeBytes) };
    return Response.json(plan);
  }

  const part = parts[body.partIndex];
  if (!part) {
    throw new HttpError(400, 'invalidRequest', `partIndex must be less than ${parts.length}.`);
  }
  return new Response(streamPart(band, part.items), {
    // The SDK's `invoke` decodes `application/zip` as text.
    headers: { 'Content-Type': 'application/octet-stream', 'X-Part-Count': String(parts.length) },
  });
});
