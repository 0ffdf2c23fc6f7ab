import { sql } from 'kysely';
import type { OrganizationContext } from '../context';
import { buildEncounterMessage } from '../push/messages';
import type { EncounterNotificationType } from './alerts';

/** Notifies the bedside staff who carry out the plan: whoever submitted the note, and those of its call. */
export async function announceSignature(
  context: OrganizationContext,
  {
    id,
    submittedBy,
    callRequestId,
  }: { id: string; submittedBy: string | null; callRequestId: string | null },
  type: EncounterNotificationType,
): Promise<void> {
  const now = context.clock.now();
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (user_id, type, encounter_id, created_at)
    select id, ${type}, ${id}, ${now} from users
    where active and role <> 'clinician' and id in (
      select ${submittedBy}::uuid
      union select unnest(array[requester_id, accepted_by]) from call_requests where id = ${callRequestId}
    )
    returning user_id
  `.execute(context.db);
  if (rows.length === 0) return;

  const userIds = rows.map(({ userId }) => userId);
  const message = buildEncounterMessage(type, id, now.getTime());
  const deliveries = userIds.map((userId) => ({ userId, message }));
  context.afterCommit(() => context.events.emit('notificationsCreated', { userIds }));
  context.afterCommit(() => context.events.emit('pushRequested', { orgId: context.orgId, deliveries }));
}
