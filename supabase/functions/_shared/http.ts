import { corsHeaders } from '@supabase/supabase-js/cors';
import * as z from 'zod';

export type RequestHandler = (request: Request) => Promise<Response>;

/** Thrown by a handler to respond with `status` and the JSON body `{ code, message }`. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function createErrorResponse(error: unknown): Response {
  if (error instanceof HttpError) {
    return Response.json({ code: error.code, message: error.message }, { status: error.status });
  }
  console.error(error);
  return Response.json({ code: 'internal', message: 'Internal server error.' }, { status: 500 });
}

async function routeRequest(request: Request, handlePost: RequestHandler): Promise<Response> {
  if (request.method === 'OPTIONS') return new Response(null, { status: 204 });
  if (request.method === 'POST') return handlePost(request);
  throw new HttpError(405, 'methodNotAllowed', `Expected POST, received ${request.method}.`);
}

/** Wraps `handlePost` with CORS, a method check and JSON error responses. */
export function createHandler(handlePost: RequestHandler): RequestHandler {
  return async (request) => {
    const response = await routeRequest(request, handlePost).catch(createErrorResponse);
    for (const [name, value] of Object.entries(corsHeaders)) response.headers.set(name, value);
    return response;
  };
}

/** Validates the JSON body against `schema`, or throws HTTP 400. An empty body counts as `{}`. */
export async function parseJsonBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const text = await request.text();
  try {
    return schema.parse(text === '' ? {} : JSON.parse(text));
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : 'Body is not JSON.';
    throw new HttpError(400, 'invalidRequest', message);
  }
}
