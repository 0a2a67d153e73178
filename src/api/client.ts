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

export function createApiClient(baseUrl: string): ApiClient {
  return createClient<paths>({ baseUrl, fetch: fetchWithTimeout });
}

/** Returns the response's body, or throws `ApiError` for a status other than 2xx. */
export function requireData<Data>(result: { data?: Data; response: Response }): Data {
  if (result.data === undefined) {
    throw new ApiError(result.response.status);
  }
  return result.data;
}

function fetchWithTimeout(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}
