import { z } from 'zod';
import { ERROR_CODES } from '../errors';
import { idSchema } from '../http/schemas';

const MAX_SDP_LENGTH = 64_000;

const callRequestChangedEventSchema = z
  .object({ callRequestId: idSchema })
  .meta({ id: 'CallRequestChangedEvent' });
const patientChangedEventSchema = z.object({ patientId: idSchema }).meta({ id: 'PatientChangedEvent' });
const roomPeerSchema = z.object({ peerId: idSchema, userId: idSchema }).meta({ id: 'RoomPeer' });

export const roomJoinRequestSchema = z
  .object({ roomToken: z.string().max(2000) })
  .meta({ id: 'RoomJoinRequest' });

const roomJoinResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('joined'), peerId: idSchema, peers: z.array(roomPeerSchema) }),
    z.object({ status: z.literal('refused'), code: z.enum(ERROR_CODES) }),
  ])
  .meta({ id: 'RoomJoinResult' });

const roomSignalSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('description'),
      type: z.enum(['offer', 'answer']),
      sdp: z.string().max(MAX_SDP_LENGTH),
    }),
    z.object({
      kind: z.literal('candidate'),
      candidate: z.string().max(2000),
      sdpMid: z.string().max(100).nullable(),
      sdpMLineIndex: z.int().min(0).nullable(),
    }),
  ])
  .meta({ id: 'RoomSignal' });

export const outgoingRoomSignalSchema = z
  .object({ toPeerId: idSchema, signal: roomSignalSchema })
  .meta({ id: 'OutgoingRoomSignal' });

const incomingRoomSignalSchema = z
  .object({ from: roomPeerSchema, signal: roomSignalSchema })
  .meta({ id: 'IncomingRoomSignal' });

export const realtimeSchemas = [
  callRequestChangedEventSchema,
  patientChangedEventSchema,
  roomJoinRequestSchema,
  roomJoinResultSchema,
  outgoingRoomSignalSchema,
  incomingRoomSignalSchema,
];

export type RoomPeer = z.infer<typeof roomPeerSchema>;
export type RoomJoinResult = z.infer<typeof roomJoinResultSchema>;

export interface ServerToClientEvents {
  'call-request:changed': (event: z.infer<typeof callRequestChangedEventSchema>) => void;
  'patient:changed': (event: z.infer<typeof patientChangedEventSchema>) => void;
  'notification:created': () => void;
  'user:changed': () => void;
  'room:peer-joined': (peer: RoomPeer) => void;
  'room:peer-left': (peer: RoomPeer) => void;
  'room:signal': (event: z.infer<typeof incomingRoomSignalSchema>) => void;
}

/** Arguments are unknown until a schema has parsed them. */
export interface ClientToServerEvents {
  'room:join': (request: unknown, acknowledge?: unknown) => void;
  'room:leave': () => void;
  'room:signal': (event: unknown) => void;
}
