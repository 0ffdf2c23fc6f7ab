import { ApiError } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { buildCallRequest, buildMissedState } from '@/test/callBuilders';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getPage, getRecordById } from '../route';

function getNow(): string {
  return new Date().toISOString();
}

function stampServerTime(callRequest: CallRequest): CallRequest {
  return { ...callRequest, serverTime: getNow() };
}

function updateCallRequest(records: FakeRecords, id: string, changes: Partial<CallRequest>): CallRequest {
  return stampServerTime(Object.assign(getRecordById(records.callRequests, id), changes));
}

function isActive({ endedAt, allowedActions }: CallRequest): boolean {
  return endedAt === null || allowedActions.includes('acknowledge');
}

export const callRoutes = [
  defineFakeRoute('get', '/queues', ({ records, query }) => getPage(records.queues, query)),
  defineFakeRoute('put', '/users/me/availability', ({ user, body }) => Object.assign(user, body)),
  defineFakeRoute('get', '/call-requests', ({ records, query }) => {
    const items = query.view === 'active' ? records.callRequests.filter(isActive) : records.callRequests;
    return getPage(items.map(stampServerTime), query);
  }),
  defineFakeRoute('get', '/call-requests/{id}', ({ records, path }) =>
    stampServerTime(getRecordById(records.callRequests, path.id)),
  ),
  defineFakeRoute('post', '/call-requests', ({ records, user, body }) => {
    const { id, patientId, reason, urgency = 'routine' } = body;
    const earlierAttempt = records.callRequests.find((item) => item.id === id);
    if (earlierAttempt) return stampServerTime(earlierAttempt);
    if (records.callRequests.some((item) => item.patientId === patientId && item.endedAt === null)) {
      throw new ApiError('request_already_open', 409);
    }
    const callRequest = buildCallRequest({
      ...(id && { id }),
      ...(user.role === 'clinician' && { direction: 'clinician_to_site', status: 'ringing' }),
      patient: patientId ? getRecordById(records.patients, patientId) : null,
      requester: user,
      reason,
      urgency,
    });
    records.callRequests.unshift(callRequest);
    return callRequest;
  }),
  defineFakeRoute('post', '/call-requests/{id}/accept', ({ records, user, path }) =>
    updateCallRequest(records, path.id, {
      status: 'accepted',
      acceptedByUser: user,
      acceptedAt: getNow(),
      allowedActions: ['join', 'end'],
    }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/decline', ({ records, path }) =>
    updateCallRequest(records, path.id, { status: 'queued', offeredTo: null, allowedActions: [] }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/cancel', ({ records, path }) =>
    updateCallRequest(records, path.id, { status: 'cancelled', endedAt: getNow(), allowedActions: [] }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/end', ({ records, path }) =>
    updateCallRequest(records, path.id, {
      status: 'completed',
      endReason: 'ended_by_participant',
      endedAt: getNow(),
      allowedActions: [],
    }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/acknowledge', ({ records, path }) =>
    updateCallRequest(records, path.id, { acknowledgedAt: getNow(), allowedActions: [] }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/dial', ({ records, path }) =>
    updateCallRequest(records, path.id, {
      status: 'ringing',
      dialedAt: getNow(),
      allowedActions: ['cancel', 'dial', 'report_phone_outcome'],
    }),
  ),
  defineFakeRoute('post', '/call-requests/{id}/phone-outcome', ({ records, path, body }) =>
    updateCallRequest(
      records,
      path.id,
      body.reached
        ? { status: 'completed', endReason: 'reached_by_phone', endedAt: getNow(), allowedActions: [] }
        : { ...buildMissedState(), endReason: 'phone_not_reached' },
    ),
  ),
];
