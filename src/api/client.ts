import createClient, { type Client } from 'openapi-fetch';

import { createRequiredContext } from '@/state/required-context';

import type { paths } from './schema.generated';

/** Longer than the server's 45-second deadline, so that the server decides first. */
const REQUEST_TIMEOUT_MS = 50_000;

export type ApiClient = Client<paths>;

export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`The server responded with HTTP ${status}`);
  }
}

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

/** Every request of the client rejects with `ApiError` for a status other than 2xx. */
export function createApiClient(baseUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
  client.use({
    onResponse({ response }) {
      if (!response.ok) {
        throw new ApiError(response.status);
      }
    },
  });
  return client;
}

/** Returns the response's body, or throws when it is empty. */
export function requireData<Data>({ data }: { data?: Data }): Data {
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}

function fetchWithTimeout(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}
