import { sql } from 'kysely';
import { syncCallEncounter } from '../calls/encounterLink';
import type { OrganizationContext } from '../context';
import { ConflictError, ForbiddenError } from '../errors';
import { announceCallChanges } from '../notifications/announce';
import { removeRoomPeers } from '../realtime/roomPeers';
import { hasOpenRoom } from './callState';
import { buildNewCall, type RoutingCommand, type StartCommand } from './commands';
import { decideRouting } from './decideRouting';
import { loadCallRows, loadRoutingState, type RoutingScope } from './loadState';
import type { Rejection } from './permissions';
import {
  getCallChanges,
  insertCall,
  insertTimelineEvents,
  restartIdleTime,
  updateCall,
  type CallChange,
  type NewCallColumns,
} from './saveDecision';

export type PersistedCommand =
  Exclude<RoutingCommand, StartCommand> | (StartCommand & { columns: NewCallColumns });

const REJECTION_MESSAGES: Record<Rejection, string> = {
  forbidden: 'the user has no part in the call that allows it',
  not_licensed: "the user has no unexpired license in the facility's state",
  already_in_call: 'the user is in another call',
  offer_expired: 'the user does not hold the offer',
  request_already_accepted: 'the request was already accepted',
  request_cancelled: 'the request was cancelled',
  request_ended: 'the request has ended',
  invalid_call_state: "the request's current state does not allow it",
};

export function createRejectionError(rejection: Rejection, action: string): Error {
  const message = `action=${action} is rejected: ${REJECTION_MESSAGES[rejection]}`;
  const isForbidden = rejection === 'forbidden' || rejection === 'not_licensed';
  return isForbidden ? new ForbiddenError(rejection, message) : new ConflictError(rejection, message);
}

/**
 * Serializes one organization's routing, across all server processes, until the transaction ends. Take it
 * before reading or writing anything that a decision depends on.
 */
export async function lockRouting({ db, orgId }: OrganizationContext): Promise<void> {
  // The first timeout frees the lock of a process that froze, or whose host vanished without closing its
  // sockets. The second keeps one organization's waiting requests from holding the whole connection pool.
  await sql`
    select set_config('idle_in_transaction_session_timeout', '10s', true), set_config('lock_timeout', '3s', true),
      pg_advisory_xact_lock(hashtextextended(${`routing:${orgId}`}, 0))
  `.execute(db);
}

async function applyAcceptanceChange(
  context: OrganizationContext,
  { before, after }: CallChange,
): Promise<void> {
  if (before === null) return;
  const hasAcceptorChanged = before.acceptedAtMs !== after.acceptedAtMs;
  if (hasOpenRoom(before) && (hasAcceptorChanged || !hasOpenRoom(after)))
    await removeRoomPeers(context, { callRequestId: after.id });
  if (hasAcceptorChanged) await syncCallEncounter(context, before, after);
}

/** Decides, stores and announces. The caller must hold `lockRouting`. Throws if `command` is rejected. */
export async function routeCalls(
  context: OrganizationContext,
  command: PersistedCommand,
  scope: RoutingScope = {},
): Promise<void> {
  const now = context.clock.now();
  const callId = 'callId' in command ? command.callId : undefined;
  const userId = 'actor' in command ? command.actor.id : undefined;
  const rows = await loadCallRows(context, { callId, userId, ...scope }, now);
  const newCall = command.type === 'start' ? buildNewCall(command, now.getTime()) : null;
  const state = await loadRoutingState(context, rows, newCall);

  const decision = decideRouting(state, command, now.getTime());
  if (decision.rejection) throw createRejectionError(decision.rejection, command.type);

  const changes = getCallChanges(state.calls, decision);
  const changedIds = new Set(changes.map(({ after }) => after.id));
  // A due call is written even when unchanged, so that its next deadline moves on.
  const dueIds = new Set(
    rows
      .filter((row) => row.nextDeadlineAt !== null && row.nextDeadlineAt <= now.toISOString())
      .map(({ id }) => id),
  );
  for (const call of decision.calls) {
    if (command.type === 'start' && call.id === command.details.id)
      await insertCall(context, call, command.columns);
    else if (changedIds.has(call.id) || dueIds.has(call.id)) await updateCall(context, call, now);
  }
  await insertTimelineEvents(context, decision.events, now);
  await restartIdleTime(context, decision.releasedIds, now);
  for (const change of changes) await applyAcceptanceChange(context, change);
  await announceCallChanges(context, changes, state);
}

/** Routes again, after time has passed or somebody has become reachable. */
export async function reevaluateRouting(context: OrganizationContext): Promise<void> {
  await lockRouting(context);
  await routeCalls(context, { type: 'reevaluate' });
}
