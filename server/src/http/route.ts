import type { Request } from 'express';
import { z } from 'zod';
import { runInSession } from '../auth/sessions';
import type { RequestContext, ServerContext } from '../context';
import type { UserRole } from '../database/types.generated';
import { ForbiddenError } from '../errors';
import { parseInput } from './validation';

export const ALL_ROLES = ['caregiver', 'clinician', 'admin'] as const;

const emptySchema = z.object({});
type EmptySchema = typeof emptySchema;

interface RouteContract<Params = z.ZodObject, Query = z.ZodObject, Body = z.ZodType, Response = z.ZodType> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/patients/{id}`. */
  path: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without a schema or a media type the route answers 204. */
  response?: Response;
  /** Of a response that is a file. */
  mediaType?: string;
  status?: 201;
}

interface RouteInput<Params, Query, Body> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  ipAddress: string;
}

interface RouteDefinition<Context, Params, Query, Body, Response> extends RouteContract<
  Params,
  Query,
  Body,
  Response
> {
  handler: (context: Context, input: RouteInput<Params, Query, Body>) => Promise<z.output<NoInfer<Response>>>;
}

interface FileRouteDefinition<Params> extends Omit<
  RouteContract<Params>,
  'query' | 'body' | 'response' | 'status'
> {
  mediaType: string;
  /** Sent in a header, so it is the same for every record. */
  fileName: string;
  /** Returns the function that creates the file. That runs after the commit, and holds no database connection. */
  handler: (context: RequestContext, input: { params: z.output<Params> }) => Promise<() => Promise<Buffer>>;
}

interface AccessRules {
  roles: readonly UserRole[];
  /** A suspended organization is refused every method but GET, unless this is set. */
  allowWhenSuspended?: boolean;
}

export interface Route extends RouteContract, Partial<AccessRules> {
  fileName?: string;
  execute(server: ServerContext, request: Request): Promise<unknown>;
}

function parseRequest<Params extends z.ZodType, Query extends z.ZodType, Body extends z.ZodType>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  const { params = emptySchema, query = emptySchema, body = emptySchema } = contract;
  // The assertion is safe: a type parameter is EmptySchema exactly when its schema was omitted.
  return {
    params: parseInput(params, request.params, 'params'),
    query: parseInput(query, request.query, 'query'),
    body: parseInput(body, request.body ?? {}, 'body'),
    ipAddress: request.ip ?? '',
  } as RouteInput<Params, Query, Body>;
}

function assertAccess({ user, organization }: RequestContext, route: RouteContract & AccessRules): void {
  if (!route.roles.includes(user.role)) {
    throw new ForbiddenError('forbidden', `role=${user.role} may not call ${route.operationId}`);
  }
  if (organization.status === 'suspended' && route.method !== 'get' && !route.allowWhenSuspended) {
    throw new ForbiddenError('organization_suspended', 'The organization is suspended and read-only');
  }
}

function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Declares a route whose handler runs in the signed-in user's transaction, with validated input. */
export function defineRoute<
  Params extends z.ZodObject = EmptySchema,
  Query extends z.ZodObject = EmptySchema,
  Body extends z.ZodType = EmptySchema,
  Response extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<RequestContext, Params, Query, Body, Response> & AccessRules): Route {
  return {
    ...definition,
    execute: (server, request) =>
      runInSession(server, getBearerToken(request), (context) => {
        assertAccess(context, definition);
        return definition.handler(context, parseRequest(definition, request));
      }),
  };
}

/** Declares a route that answers a signed-in user with a file. */
export function defineFileRoute<Params extends z.ZodObject>(
  definition: FileRouteDefinition<Params> & AccessRules,
): Route {
  return {
    ...definition,
    async execute(server, request) {
      const createFile = await runInSession(server, getBearerToken(request), (context) => {
        assertAccess(context, definition);
        return definition.handler(context, parseRequest(definition, request));
      });
      return createFile();
    },
  };
}

/** Declares a route that needs no session. Its handler gets no transaction. */
export function definePublicRoute<Response extends z.ZodType, Body extends z.ZodType = EmptySchema>(
  definition: RouteDefinition<ServerContext, EmptySchema, EmptySchema, Body, Response>,
): Route {
  return {
    ...definition,
    execute: (server, request) => definition.handler(server, parseRequest(definition, request)),
  };
}
