import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import type { CallRequest, Schemas, VitalReading } from '@/lib/api/types';
import type { PermissionName } from '@/services/permissions';

import { buildClinician, buildPatient, buildReading, buildUser } from './builders';
import { buildCallRequest } from './callBuilders';
import { buildEncounter, buildTemplate } from './encounterBuilders';
import { FakeStream } from './fakeCallTransport';
import { openScreen, renderApp } from './renderApp';

interface VisitOptions {
  role?: 'caregiver' | 'clinician';
  device?: 'phone' | 'tablet';
  deniedPermission?: PermissionName;
  readings?: Partial<VitalReading>[];
  callRequest?: Partial<CallRequest>;
}

export function getRouteNames(): string[] {
  return navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
}

/** Opens the room of an accepted request. The test plays the server and the other participant. */
export async function renderVisit(options: VisitOptions = {}) {
  const { role = 'clinician', device, deniedPermission, readings = [] } = options;
  const participants = { caregiver: buildUser(), clinician: buildClinician() };
  const patient = buildPatient({
    codeStatus: 'dnr',
    medications: [{ name: 'Apixaban', dose: '5 mg twice daily', ndc: null }],
    problems: ['Heart failure'],
  });
  const encounter = buildEncounter(patient);
  const callRequest = buildCallRequest({
    status: 'in_call',
    patient,
    requester: participants.caregiver,
    acceptedByUser: participants.clinician,
    encounterId: encounter.id,
    startedAt: new Date().toISOString(),
    allowedActions: ['join', 'end'],
    ...options.callRequest,
  });
  const remotePeer = {
    peerId: 'peer-2',
    userId: participants[role === 'clinician' ? 'caregiver' : 'clinician'].id,
  };
  const room = { joinCount: 0, isJoined: false, signals: [] as Schemas['OutgoingRoomSignal'][] };

  const { api, services } = await renderApp({
    user: participants[role],
    device,
    patients: [patient],
    vitals: readings.map((reading) => buildReading({ patientId: patient.id, ...reading })),
    templates: [buildTemplate()],
    encounters: [encounter],
    callRequests: [callRequest],
    prepare: (environment) => {
      if (deniedPermission) environment.services.permissions.deniedNames.add(deniedPermission);
      environment.api.sockets.on('connection', (socket) => {
        socket.on('room:join', (_request, reply) => {
          room.joinCount += 1;
          room.isJoined = true;
          reply({ status: 'joined', peerId: 'peer-1', peers: [] });
        });
        socket.on('room:leave', () => (room.isJoined = false));
        socket.on('room:signal', (signal) => room.signals.push(signal));
      });
    },
  });
  await openScreen('VisitRoom', { callRequestId: callRequest.id });

  async function connectPeer(stream = new FakeStream()) {
    await screen.findByText(/^Waiting for/);
    api.sockets.emit('room:peer-joined', remotePeer);
    await waitFor(() => expect(room.signals).toHaveLength(1));
    const peerConnection = services.callTransport.getLatestPeerConnection();
    act(() => {
      peerConnection.emitRemoteStream(stream);
      peerConnection.emitConnectionState('connected');
    });
  }

  function updateCallRequest(changes: Partial<CallRequest>) {
    Object.assign(callRequest, changes);
    api.sockets.emit('call-request:changed', { callRequestId: callRequest.id });
  }

  function endRemotely() {
    updateCallRequest({ status: 'completed', endedAt: new Date().toISOString(), allowedActions: [] });
  }

  return {
    api,
    services,
    patient,
    callRequest,
    room,
    remotePeer,
    connectPeer,
    updateCallRequest,
    endRemotely,
  };
}

export async function renderConnectedVisit(options?: VisitOptions) {
  const visit = await renderVisit(options);
  await visit.connectPeer();
  return visit;
}
