import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export interface ApiConnection {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

/** A 4xx or 5xx response. `code` is the server's stable error code, when the body has one. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`The API responded with status ${status} and code ${code ?? 'none'}`);
  }
}

export function createApiClient({ apiUrl, fetch }: ApiConnection): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch });
}

const errorBodySchema = z.object({ code: z.string() });

/**
 * Returns the validated body. Rejects with `ApiError` for a refusal, and with another error for
 * a network failure, a timeout or a body that does not match `schema`.
 */
export async function sendRequest<Body>(
  schema: z.ZodType<Body>,
  send: (signal: AbortSignal) => Promise<{ data?: unknown; error?: unknown; response: Response }>,
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { data, error, response } = await send(controller.signal);
    if (!response.ok)
      throw new ApiError(response.status, errorBodySchema.safeParse(error).data?.code);
    return schema.parse(data);
  } finally {
    clearTimeout(timer);
  }
}
