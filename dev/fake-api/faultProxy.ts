import cors from 'cors';
import express, { type Request } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { z } from 'zod';

import { FAULT_MODE_PATH, FAULT_MODES, type FaultMode } from '../faultModes';
import { createFaultMiddleware, type Fault } from './faults';

const DELAY_MS = 3_000;

const modeRequestSchema = z.object({ mode: z.enum(FAULT_MODES) });

function getFault(mode: FaultMode, { method, path, headers }: Request): Fault | null {
  switch (mode) {
    case 'none':
      return null;
    case 'delay':
      return { type: 'delay', delayMs: DELAY_MS };
    case '401':
      return headers.authorization ? { type: 'error', status: 401, code: 'unauthenticated' } : null;
    case '403': {
      const isWrite = method !== 'GET' && method !== 'HEAD' && !path.startsWith('/auth/');
      return isWrite ? { type: 'error', status: 403, code: 'organization_suspended' } : null;
    }
    case '503':
      return { type: 'error', status: 503, code: 'service_unavailable' };
    case 'airplane':
      return { type: 'disconnect' };
  }
}

interface FaultProxyOptions {
  /** The real development server or the fake API. */
  targetUrl: string;
  port: number;
  /** The default is every interface, so that a phone can connect. */
  host?: string;
}

/** Forwards HTTP and WebSocket traffic to `targetUrl`, behind the fault that the development panel selects. */
export async function startFaultProxy({ targetUrl, port, host }: FaultProxyOptions) {
  let mode: FaultMode = 'none';
  const webSockets = new Set<Socket>();
  const isServerDown = () => mode === '503' || mode === 'airplane';
  const closeWebSockets = () => webSockets.forEach((socket) => socket.destroy());
  const trackWebSocket = (socket: Socket) =>
    webSockets.add(socket.on('close', () => webSockets.delete(socket)));
  // Destroying the app's side of a WebSocket does not close the target's side, so both are tracked.
  const proxy = createProxyMiddleware({ target: targetUrl, on: { open: trackWebSocket } });

  const app = express();
  // A browser hides an injected error from the app unless it has CORS headers.
  app.use(cors());
  app.get(FAULT_MODE_PATH, (_request, response) => void response.json({ mode }));
  app.put(FAULT_MODE_PATH, express.json(), (request, response) => {
    const result = modeRequestSchema.safeParse(request.body);
    if (!result.success) return void response.status(400).json({ message: z.prettifyError(result.error) });
    mode = result.data.mode;
    if (isServerDown()) closeWebSockets();
    response.json({ mode });
  });
  app.use(createFaultMiddleware((request) => getFault(mode, request)));
  app.use(proxy);

  const server = createServer(app).listen(port, host);
  server.on('upgrade', (request, socket: Socket, head) => {
    if (isServerDown()) return void socket.destroy();
    trackWebSocket(socket);
    proxy.upgrade(request, socket, head);
  });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop() {
      closeWebSockets();
      server.close().closeAllConnections();
    },
  };
}
