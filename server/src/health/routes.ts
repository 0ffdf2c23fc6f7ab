import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute } from '../http/route';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    async handler(server) {
      await sql`select 1`.execute(server.systemDb);
      return { status: 'ok' as const };
    },
  }),
];
