import express, { type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Server as SocketServer } from 'socket.io';

import { ApiError } from '@/lib/api/ApiError';
import type { ClientEvents, ServerEvents } from '@/lib/realtime/socket';

import { createFaultMiddleware, type Fault } from './faults';
import { findUserByToken, type FakeRecords } from './records';
import { fakeRoutes } from './routes';

interface ReceivedRequest {
  /** "METHOD /path" */
  line: string;
  query: unknown;
  body: unknown;
}

const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ApiError)) return next(error);
  const { status, code, message, fieldErrors } = error;
  response.status(status ?? 500).json({ code, message, fieldErrors });
};

/** An in-memory API on loopback, by default on a free port. It stores and returns `records`, and holds no business rule. */
export async function startFakeApi(records: FakeRecords, port = 0) {
  const requests: ReceivedRequest[] = [];
  let fault: Fault | null = null;

  const app = express();
  app.use(express.json(), (request, _response, next) => {
    requests.push({ line: `${request.method} ${request.path}`, query: request.query, body: request.body });
    next();
  });
  app.use(createFaultMiddleware(() => fault));
  for (const { method, expressPath, createHandler } of fakeRoutes) {
    app[method](expressPath, createHandler(records));
  }
  app.use(handleError);

  const httpServer = app.listen(port, '127.0.0.1');
  const sockets = new SocketServer<ClientEvents, ServerEvents>(httpServer, { serveClient: false });
  sockets.use((socket, next) =>
    next(findUserByToken(records, socket.handshake.auth.token) ? undefined : new Error('unauthenticated')),
  );
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    records,
    sockets,
    /** The requests whose "METHOD /path" equals `line`, oldest first, including those that a fault stopped. */
    getRequests: (line: string) => requests.filter((request) => request.line === line),
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },
    async stop() {
      const closed = sockets.close();
      httpServer.closeAllConnections();
      await closed;
    },
  };
}

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;
