import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { runInSession } from '../auth/sessions';
import type { BackgroundTasks } from '../backgroundTasks';
import type { ServerContext } from '../context';
import { UnauthorizedError } from '../errors';
import { loadCallActor } from '../routing/loadState';
import { createSocketAdapter } from './adapter';
import { broadcastDomainEvents } from './broadcasts';
import { broadcastPatientChanges } from './patientChanges';
import { insertConnection, refreshConnections, removeConnection } from './presence';
import { handleSocket } from './socketHandlers';
import type { SocketData, SocketServer, UserSocket } from './socketTypes';

const MAX_MESSAGE_BYTES = 100_000;
// A phone that lost its network stops being offered requests after at most the sum of these.
const PING_INTERVAL_MS = 10_000;
const PING_TIMEOUT_MS = 10_000;

export interface Realtime {
  /** Keeps this process's connections alive, and closes those whose session ended. */
  refreshPresence(): Promise<void>;
  /** Closes every transport, after which clients reconnect by themselves. Events are still broadcast. */
  closeConnections(): void;
  stop(): Promise<void>;
}

function authenticateSocket(server: ServerContext, socket: UserSocket): Promise<SocketData> {
  const sentToken: unknown = socket.handshake.auth.token;
  const token = typeof sentToken === 'string' ? sentToken : '';
  return runInSession(server, token, async (context) => ({
    token,
    sessionId: context.session.id,
    actor: await loadCallActor(context),
    connection: await insertConnection(context),
  }));
}

export async function startRealtime(
  server: ServerContext,
  httpServer: HttpServer,
  tasks: BackgroundTasks,
): Promise<Realtime> {
  // Events of other processes are lost while nothing listens. A client that reconnects refetches its data.
  const socketAdapter = createSocketAdapter(server, () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });
  const io: SocketServer = new Server(httpServer, {
    adapter: socketAdapter.adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });

  io.use((socket, next) => {
    void tasks.run(async () => {
      try {
        socket.data = await authenticateSocket(server, socket);
      } catch (error) {
        if (error instanceof UnauthorizedError) return next(new Error('unauthenticated'));
        // A client gives up after a refusal, but retries after a closed transport.
        socket.conn.close();
        throw error;
      }
      if (socket.conn.readyState === 'open') next();
      else await removeConnection(server, socket.data.connection);
    });
  });
  io.on('connection', (socket) => handleSocket(server, socket, tasks));
  broadcastDomainEvents(io, server.events);
  broadcastPatientChanges(io, server.events, tasks);
  await socketAdapter.listening;

  return {
    async refreshPresence() {
      const sockets = [...io.sockets.sockets.values()];
      const connectionIds = sockets.map(({ data }) => data.connection.id);
      const validIds = await refreshConnections(server, connectionIds);
      for (const socket of sockets) if (!validIds.has(socket.data.connection.id)) socket.conn.close();
    },
    closeConnections: () => void io.engine.close(),
    async stop() {
      await io.close();
      await socketAdapter.close();
    },
  };
}
