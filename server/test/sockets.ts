import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import type { RoomToken } from '../src/calls/schemas';
import type { RoomJoinResult, ServerToClientEvents } from '../src/realtime/schemas';
import type { TestUser } from './testOrganization';

type EventName = keyof ServerToClientEvents;

export interface TestSocket {
  socket: Socket;
  /** The payloads of the `name` events received so far. */
  getEvents(name: EventName): unknown[];
  join(roomToken: unknown): Promise<RoomJoinResult>;
  /** Resolves once the server has handled everything that this socket sent before. */
  flush(): Promise<unknown>;
}

/** Retries `assertion` until it passes. The timeout only bounds a failure. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}

/** Rejects with the server's refusal. The socket is closed when the test ends. */
export async function connectSocket(url: string, token: unknown): Promise<TestSocket> {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const join = (roomToken: unknown) =>
    socket.emitWithAck('room:join', { roomToken }) as Promise<RoomJoinResult>;
  return {
    socket,
    getEvents: (name) => events.filter((event) => event.name === name).map(({ payload }) => payload),
    join,
    // A refused join changes nothing, and is answered in order.
    flush: () => join(null),
  };
}

export async function createRoomToken(user: TestUser, callId: string): Promise<string> {
  return (await user.post<RoomToken>(`/call-requests/${callId}/room-token`)).roomToken;
}

/** Returns the new peer's ID. */
export async function joinRoom(user: TestUser, socket: TestSocket, callId: string): Promise<string> {
  const result = await socket.join(await createRoomToken(user, callId));
  if (result.status === 'refused') throw new Error(`room:join was refused with code=${result.code}`);
  return result.peerId;
}
