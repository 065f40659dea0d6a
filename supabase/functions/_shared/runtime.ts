// The only module that uses the `Deno` global, so tsc needs no Deno type definitions.
import { createHandler, type RequestHandler } from './http.ts';

declare const Deno: {
  serve(handler: RequestHandler): unknown;
  env: { get(name: string): string | undefined };
};

/** Starts an Edge Function. Call it once, from the function's `index.ts`. */
export function serveFunction(handlePost: RequestHandler): void {
  Deno.serve(createHandler(handlePost));
}

export function getRequiredEnv(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`Environment variable ${name} is not set.`);
  return value;
}
