import { ALL_ROLES, defineRoute } from '../http/route';
import { idParamsSchema } from '../http/schemas';
import { chartSchema } from './schemas';
import { getChart } from './service';

export const chartRoutes = [
  defineRoute({
    operationId: 'getChart',
    summary: "Open a patient's chart",
    method: 'get',
    path: '/patients/{id}/chart',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: chartSchema,
    handler: (context, { params }) => getChart(context, params.id),
  }),
];
