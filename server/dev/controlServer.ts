import { createServer, type Server } from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { ServerContext } from '../src/context';
import { createErrorHandler } from '../src/http/errorHandler';
import { parseInput } from '../src/http/validation';
import { populateDemoOrganization } from './demoOrganization';
import { populateEmptyOrganization } from './emptyOrganization';
import { insertOrganization } from './records';

const organizationRequestSchema = z.object({
  demo: z.boolean().default(false),
  status: z.enum(['active', 'suspended']).default('active'),
});

/** Lets each browser test create an organization of its own. It has no authentication: bind it to loopback. */
export function createControlServer(server: ServerContext): Server {
  const app = express();
  app.use(express.json());
  app.post('/organizations', async (request, response) => {
    const { demo, status } = parseInput(organizationRequestSchema, request.body ?? {}, 'body');
    const populate = demo ? populateDemoOrganization : populateEmptyOrganization;
    response.status(201).json(await insertOrganization(server, { status }, populate));
  });
  app.use(createErrorHandler(server.logger));
  return createServer(app);
}
