import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient } from './client';

let server: Server;

async function createClientFor(handler: RequestHandler) {
  server = express().use(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient({ baseUrl: `http://127.0.0.1:${port}`, token: 'session-token' });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the token as a bearer header', async () => {
  const api = await createClientFor((request, response) => response.json(request.headers.authorization));

  expect(await api.get('/users/me')).toBe('Bearer session-token');
});

test('encodes a path parameter', async () => {
  const api = await createClientFor((request, response) => response.json(request.url));

  expect(await api.get('/patients/{id}', { path: { id: '../users' } })).toBe('/patients/..%2Fusers');
});

test("rejects with the server's code and field errors", async () => {
  const body = { code: 'mrn_taken', message: 'mrn is taken', fieldErrors: { mrn: 'is taken' } };
  const api = await createClientFor((_request, response) => response.status(409).json(body));

  await expect(api.get('/users/me')).rejects.toMatchObject({
    code: 'mrn_taken',
    status: 409,
    fieldErrors: { mrn: 'is taken' },
  });
});

test('rejects with network_error when no response arrives', async () => {
  const api = await createClientFor((request) => request.socket.destroy());

  await expect(api.get('/users/me')).rejects.toMatchObject({ code: 'network_error', status: null });
});

test("does not take a Wi-Fi sign-in page's 200 for success", async () => {
  const api = await createClientFor((_request, response) => response.send('<html>Guest Wi-Fi</html>'));

  await expect(api.post('/auth/logout')).rejects.toMatchObject({ code: 'network_error' });
});

test('does not take a 200 without a body for success', async () => {
  const api = await createClientFor((_request, response) => response.end());

  await expect(api.post('/auth/logout')).rejects.toMatchObject({ code: 'network_error' });
});

test("does not take a Wi-Fi sign-in page's 401 for the end of the session", async () => {
  const api = await createClientFor((_request, response) => response.status(401).send('<html>Guest</html>'));

  await expect(api.get('/users/me')).rejects.toMatchObject({ code: 'network_error', status: null });
});

describe('getPdf', () => {
  const request = { path: { id: 'encounter-1' } };

  test('returns the bytes unchanged', async () => {
    const bytes = [0x25, 0x50, 0x44, 0x46, 0xff, 0x00, 0x80];
    const api = await createClientFor((_request, response) => response.type('pdf').send(Buffer.from(bytes)));

    expect([...(await api.getPdf('/encounters/{id}/pdf', request))]).toEqual(bytes);
  });

  test("rejects with the server's code", async () => {
    const api = await createClientFor((_request, response) =>
      response.status(404).json({ code: 'not_found' }),
    );

    await expect(api.getPdf('/encounters/{id}/pdf', request)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('does not take a Wi-Fi sign-in page for a PDF', async () => {
    const api = await createClientFor((_request, response) => response.send('<html>Guest Wi-Fi</html>'));

    await expect(api.getPdf('/encounters/{id}/pdf', request)).rejects.toMatchObject({
      code: 'network_error',
    });
  });
});
