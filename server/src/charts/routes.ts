import { ALL_ROLES, defineRoute } from '../http/route';
import { idParamsSchema } from '../http/schemas';
import { downloadCharts } from './download';
import { chartDownloadRequestSchema, chartDownloadSchema, chartSchema } from './schemas';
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
  defineRoute({
    operationId: 'downloadCharts',
    summary: "Download the charts that differ from a device's offline copies",
    method: 'post',
    path: '/chart-downloads',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    body: chartDownloadRequestSchema,
    response: chartDownloadSchema,
    handler: (context, { body }) => downloadCharts(context, body),
  }),
];
