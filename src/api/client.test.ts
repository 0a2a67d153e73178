import { http, HttpResponse } from 'msw';

import { API_URL } from '@test/msw/handlers';
import { server } from '@test/msw/server';

import { createApiClient, requireData } from './client';

const body = { installId: 'install-1', utcOffsetMinutes: 0 };

function postInstall() {
  return createApiClient(API_URL).POST('/installs', { body });
}

/** Sends the headers and the start of the body, then drops the connection. */
function createInterruptedResponse() {
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(new TextEncoder().encode('{"status": "answ')),
    pull: (controller) => controller.error(new Error('socket closed')),
  });
  return new HttpResponse(body);
}

it('accepts a 204', async () => {
  expect((await postInstall()).response.status).toBe(204);
});

it('rejects with the status of a response other than 2xx', async () => {
  server.use(http.post(`${API_URL}/installs`, () => new HttpResponse(null, { status: 503 })));

  await expect(postInstall()).rejects.toMatchObject({ status: 503 });
});

it('rejects when the connection closes during the body', async () => {
  server.use(http.post(`${API_URL}/installs`, createInterruptedResponse));

  await expect(postInstall()).rejects.toThrow('socket closed');
});

it('refuses an empty body where one is required', async () => {
  const result = await postInstall();

  expect(() => requireData(result)).toThrow('The response has no body');
});
