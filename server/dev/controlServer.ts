import { createServer, type Server } from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { ServerContext } from '../src/context';
import { createErrorHandler } from '../src/http/errorHandler';
import { parseInput } from '../src/http/validation';
import { populateDemoOrganization } from './demoOrganization';
import { populateEmptyOrganization } from './emptyOrganization';
import { insertOrganization } from './records';

const statusSchema = z.enum(['active', 'suspended']);

const organizationRequestSchema = z.object({
  demo: z.boolean().default(false),
  status: statusSchema.default('active'),
});

const statusRequestSchema = z.object({ organizationId: z.uuid(), status: statusSchema });

/** Lets each browser test create and suspend an organization of its own. It has no authentication: bind it to loopback. */
export function createControlServer(server: ServerContext): Server {
  const app = express();
  app.use(express.json());
  app.post('/organizations', async (request, response) => {
    const { demo, status } = parseInput(organizationRequestSchema, request.body ?? {}, 'body');
    const populate = demo ? populateDemoOrganization : populateEmptyOrganization;
    const organization = await insertOrganization(server, { status }, async (context) => ({
      id: context.orgId,
      ...(await populate(context)),
    }));
    response.status(201).json(organization);
  });
  app.put('/organization-status', async (request, response) => {
    const { organizationId, status } = parseInput(statusRequestSchema, request.body, 'body');
    await server.systemDb
      .updateTable('organizations')
      .set({ status })
      .where('id', '=', organizationId)
      .returning('id')
      .executeTakeFirstOrThrow();
    response.status(204).end();
  });
  app.use(createErrorHandler(server.logger));
  return createServer(app);
}
