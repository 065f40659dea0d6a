// The only module that uses the `Deno` global, so tsc needs no Deno type definitions.
import { createHandler, type RequestHandler } from './http.ts';

type DnsRecordType = 'A' | 'AAAA';

declare const Deno: {
  serve(handler: RequestHandler): unknown;
  env: { get(name: string): string | undefined };
  resolveDns(
    hostname: string,
    type: DnsRecordType,
    options: { signal: AbortSignal },
  ): Promise<string[]>;
  createHttpClient(options: { allowHost: boolean }): unknown;
  errors: { NotFound: ErrorConstructor };
};

/** Starts an Edge Function. Call it once, from the function's `index.ts`. */
export function serveFunction(handlePost: RequestHandler): void {
  Deno.serve(createHandler(handlePost));
}

export function getEnv(name: string): string | undefined {
  return Deno.env.get(name);
}

export function getRequiredEnv(name: string): string {
  const value = getEnv(name);
  if (!value) throw new Error(`Environment variable ${name} is not set.`);
  return value;
}

/** Returns every IPv4 and IPv6 address of `hostname`. Rejects if either lookup fails. */
export async function resolveHostname(hostname: string, signal: AbortSignal): Promise<string[]> {
  async function resolveRecords(type: DnsRecordType): Promise<string[]> {
    try {
      return await Deno.resolveDns(hostname, type, { signal });
    } catch (error) {
      if (error instanceof Deno.errors.NotFound) return [];
      throw error;
    }
  }
  return (await Promise.all([resolveRecords('A'), resolveRecords('AAAA')])).flat();
}

/** Returns a `fetch` that sends the `Host` header of `init`. The global `fetch` drops it. */
export function createFetchWithHostHeader(): (url: URL, init: RequestInit) => Promise<Response> {
  const clientOptions = { client: Deno.createHttpClient({ allowHost: true }) };
  return (url, init) => fetch(url, { ...init, ...clientOptions });
}
