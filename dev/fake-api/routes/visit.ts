import { randomUUID } from 'node:crypto';

import { defineFakeRoute } from '../route';

const ROOM_TOKEN_LIFETIME_MS = 60_000;

export const visitRoutes = [
  defineFakeRoute('post', '/call-requests/{id}/room-token', () => ({
    roomToken: randomUUID(),
    expiresAt: new Date(Date.now() + ROOM_TOKEN_LIFETIME_MS).toISOString(),
    iceServers: [],
  })),
];
