import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { Route } from './route';
import { errorSchema } from './schemas';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeSuccess({ response, mediaType, status }: Route): RouteConfig['responses'] {
  if (response) return { [status ?? 200]: describeJson('Success', response) };
  if (!mediaType) return { 204: { description: 'Success' } };
  const schema = { type: 'string', format: 'binary' } as const;
  return { 200: { description: 'Success', content: { [mediaType]: { schema } } } };
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body, roles } = route;
  return {
    operationId,
    summary,
    method,
    path,
    description: roles && `Roles: ${roles.join(', ')}.`,
    security: roles ? [{ bearerToken: [] }] : [],
    request: { params, query, body: body && { ...describeJson('Request', body), required: true } },
    responses: { ...describeSuccess(route), default: describeJson('Error', errorSchema) },
  };
}

/** `extraSchemas` are named schemas that no route refers to, such as socket payloads. */
export function createOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31([...registry.definitions, ...extraSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tendline API', version: '1.0.0' },
  });
}
