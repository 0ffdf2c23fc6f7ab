import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema, idParamsSchema } from '../http/schemas';
import { getCallRequest, listCallRequests } from './queries';
import { createRoomToken } from './roomTokens';
import {
  callRequestQuerySchema,
  callRequestSchema,
  createCallRequestSchema,
  phoneOutcomeSchema,
  roomTokenSchema,
} from './schemas';
import { actOnCallRequest, createCallRequest } from './service';

// A suspension stops new requests only: one that is under way must be able to end.
const ACTION_CONTRACT = {
  method: 'post',
  roles: ALL_ROLES,
  allowWhenSuspended: true,
  params: idParamsSchema,
} as const;

const SIMPLE_ACTIONS = [
  ['accept', 'Accept an offer or a call to the site, or pick up a waiting request'],
  ['decline', 'Decline an offer or a call to the site'],
  ['cancel', 'Cancel a request that nobody has accepted'],
  ['end', 'End a call'],
  ['acknowledge', 'Take a missed request off Home'],
  ['dial', "Record that the telephone step's number was dialed"],
] as const;

export const callRoutes = [
  defineRoute({
    operationId: 'createCallRequest',
    summary: 'Request a clinician, or as a clinician call a facility',
    method: 'post',
    path: '/call-requests',
    roles: ALL_ROLES,
    body: createCallRequestSchema,
    response: callRequestSchema,
    status: 201,
    handler: (context, { body }) => createCallRequest(context, body),
  }),
  defineRoute({
    operationId: 'listCallRequests',
    summary: 'List the requests that need attention, most pressing first, or the history, newest first',
    method: 'get',
    path: '/call-requests',
    roles: ALL_ROLES,
    query: callRequestQuerySchema,
    response: createPageSchema(callRequestSchema),
    handler: (context, { query }) => listCallRequests(context, query),
  }),
  defineRoute({
    operationId: 'getCallRequest',
    summary: 'Get a request with its timeline',
    method: 'get',
    path: '/call-requests/{id}',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: callRequestSchema,
    handler: (context, { params }) => getCallRequest(context, params.id),
  }),
  ...SIMPLE_ACTIONS.map(([type, summary]) =>
    defineRoute({
      ...ACTION_CONTRACT,
      operationId: `${type}CallRequest`,
      summary,
      path: `/call-requests/{id}/${type}`,
      response: callRequestSchema,
      handler: (context, { params }) => actOnCallRequest(context, params.id, { type }),
    }),
  ),
  defineRoute({
    ...ACTION_CONTRACT,
    operationId: 'reportPhoneOutcome',
    summary: 'Report whether the dialed number reached a clinician',
    path: '/call-requests/{id}/phone-outcome',
    body: phoneOutcomeSchema,
    response: callRequestSchema,
    handler: (context, { params, body }) =>
      actOnCallRequest(context, params.id, { type: 'report_phone_outcome', reached: body.reached }),
  }),
  defineRoute({
    ...ACTION_CONTRACT,
    operationId: 'createRoomToken',
    summary: "Get a short-lived token for the call's room, with TURN credentials",
    path: '/call-requests/{id}/room-token',
    response: roomTokenSchema,
    handler: (context, { params }) => createRoomToken(context, params.id),
  }),
];
