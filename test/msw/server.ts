import { setupServer } from 'msw/node';

import { createHandlers } from './handlers';

export const server = setupServer();

let requests = [];
server.events.on('request:start', ({ request }) => requests.push(request.clone()));

/** Returns the current test's requests to `pathname`, oldest first. */
export function getRequests(pathname) {
  return requests.filter((request) => new URL(request.url).pathname === pathname);
}

export function getRequestBodies(pathname) {
  return Promise.all(getRequests(pathname).map((request) => request.clone().json()));
}

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => {
  requests = [];
  server.resetHandlers(...createHandlers());
});
afterAll(() => server.close());
