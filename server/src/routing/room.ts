import type { RoutedCall } from './callState';
import { REJOIN_TIMEOUT_MS } from './deadlines';
import { enterPhase, recordEvent, type RoutingPass } from './routingPass';

const PARTICIPANT_COUNT = 2;

export function joinRoom(pass: RoutingPass, call: RoutedCall, userId: string): void {
  const { phase } = call;
  if (!('presentIds' in phase) || phase.presentIds.includes(userId)) return;
  phase.presentIds.push(userId);
  const isRoomFull = phase.presentIds.length === PARTICIPANT_COUNT;

  if (phase.name === 'in_call') {
    recordEvent(pass, call, { type: 'reconnected', userId });
    if (isRoomFull) phase.rejoinDeadlineMs = null;
  } else if (isRoomFull) {
    call.startedAtMs = pass.nowMs;
    enterPhase(pass, call, { name: 'in_call', presentIds: phase.presentIds, rejoinDeadlineMs: null });
    recordEvent(pass, call, { type: 'connected' });
  }
}

export function leaveRoom(pass: RoutingPass, call: RoutedCall, userId: string): void {
  const { phase } = call;
  if (!('presentIds' in phase) || !phase.presentIds.includes(userId)) return;
  phase.presentIds = phase.presentIds.filter((id) => id !== userId);

  if (phase.name === 'in_call') {
    phase.rejoinDeadlineMs ??= pass.nowMs + REJOIN_TIMEOUT_MS;
    recordEvent(pass, call, { type: 'disconnected', userId });
  }
}
