import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../http/schemas';
import { formTemplateSchema } from './schemas';
import { getTemplate, listPublishedTemplates } from './service';

export const templateRoutes = [
  defineRoute({
    operationId: 'listTemplates',
    summary: 'List the published form templates by name',
    method: 'get',
    path: '/templates',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(formTemplateSchema),
    handler: (context, { query }) => listPublishedTemplates(context, query),
  }),
  defineRoute({
    operationId: 'getTemplate',
    summary: 'Get one version of a form template',
    method: 'get',
    path: '/templates/{id}',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: formTemplateSchema,
    handler: (context, { params }) => getTemplate(context, params.id),
  }),
];
