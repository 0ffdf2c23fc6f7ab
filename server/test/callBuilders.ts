import type { z } from 'zod';
import type { CallRequest, CreateCallRequest } from '../src/calls/schemas';
import type { Page } from '../src/database/pagination';
import type { CallQueue, createQueueSchema } from '../src/queues/schemas';
import { routeDueCalls } from '../src/routing/deadlinePoller';
import type { ApiClient } from './apiClient';
import { createPatient } from './builders';
import { connectSocket, joinRoom, type TestSocket } from './sockets';
import { createTestOrganization, type TestUser } from './testOrganization';
import type { TestServer } from './testServer';

type QueueInput = Partial<z.input<typeof createQueueSchema>>;

export function createQueue(admin: ApiClient, fields: QueueInput = {}): Promise<CallQueue> {
  return admin.post('/queues', { name: 'Night coverage', memberIds: [], ...fields });
}

export function getCall(user: ApiClient, callId: string): Promise<CallRequest> {
  return user.get(`/call-requests/${callId}`);
}

export function actOnCall(user: ApiClient, callId: string, action: string): Promise<CallRequest> {
  return user.post(`/call-requests/${callId}/${action}`);
}

export async function listCallIds(user: ApiClient, view: 'active' | 'history'): Promise<string[]> {
  return (await user.get<Page<CallRequest>>(`/call-requests?view=${view}`)).items.map(({ id }) => id);
}

/** Moves the server's clock and applies the deadlines that this makes due. */
export async function advanceTime(server: TestServer, durationMs: number): Promise<void> {
  server.clock.advance(durationMs);
  await routeDueCalls(server.context);
}

/** Makes the clinician available and reachable. */
export async function goOnDuty(url: string, clinician: TestUser): Promise<TestSocket> {
  const socket = await connectSocket(url, clinician.token);
  await clinician.put('/users/me/availability', { availability: 'available' });
  return socket;
}

/** An organization with a patient and a queue. The queue's clinician is offline and has no facility. */
export async function createCallOrganization(server: TestServer, queueFields: QueueInput = {}) {
  const organization = await createTestOrganization(server);
  const { admin, caregiver, facility, addUser } = organization;
  const addClinician = (name = 'Marcus Hale', licensedStates = ['OH']) =>
    addUser({ role: 'clinician', name, licensedStates });
  const addCaregiver = (facilityId = facility.id) =>
    addUser({ role: 'caregiver', facilityIds: [facilityId] });
  const addPatient = () => createPatient(caregiver, { facilityId: facility.id });
  const clinician = await addClinician('Priya Nair');
  const patient = await addPatient();
  const queue = await createQueue(admin, { memberIds: [clinician.id], ...queueFields });

  const buildRequest = (fields: Partial<CreateCallRequest> = {}): CreateCallRequest => ({
    patientId: patient.id,
    queueId: queue.id,
    reason: 'Low oxygen',
    urgency: 'urgent',
    ...fields,
  });
  const requestClinician = (fields?: Partial<CreateCallRequest>) =>
    caregiver.post<CallRequest>('/call-requests', buildRequest(fields));
  return {
    ...organization,
    clinician,
    patient,
    queue,
    addClinician,
    addCaregiver,
    addPatient,
    buildRequest,
    requestClinician,
  };
}

export async function createRingingCall(server: TestServer, queueFields: QueueInput = {}) {
  const organization = await createCallOrganization(server, queueFields);
  const clinicianSocket = await goOnDuty(server.url, organization.clinician);
  return { ...organization, clinicianSocket, call: await organization.requestClinician() };
}

export async function createAcceptedCall(server: TestServer) {
  const organization = await createRingingCall(server);
  return { ...organization, call: await actOnCall(organization.clinician, organization.call.id, 'accept') };
}

/** The caregiver's socket connects to `caregiverUrl`, which may be another process. */
export async function createConnectedCall(server: TestServer, caregiverUrl = server.url) {
  const organization = await createAcceptedCall(server);
  const { caregiver, clinician, clinicianSocket, call } = organization;
  const caregiverSocket = await connectSocket(caregiverUrl, caregiver.token);
  const clinicianPeerId = await joinRoom(clinician, clinicianSocket, call.id);
  const caregiverPeerId = await joinRoom(caregiver, caregiverSocket, call.id);
  return { ...organization, caregiverSocket, clinicianPeerId, caregiverPeerId };
}

export async function suspendOrganization(server: TestServer, orgId: string): Promise<void> {
  await server.context.systemDb
    .updateTable('organizations')
    .set({ status: 'suspended' })
    .where('id', '=', orgId)
    .execute();
}
