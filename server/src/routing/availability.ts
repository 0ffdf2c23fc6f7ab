import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import type { User } from '../users/schemas';
import { getUser } from '../users/service';
import { lockRouting, routeCalls } from './service';

export async function setAvailability(
  context: RequestContext,
  availability: User['availability'],
): Promise<User> {
  const userId = context.user.id;
  await lockRouting(context);
  // Repeating the current value changes nothing, so it does not cost the clinician their turn.
  const changedRow = await context.db
    .updateTable('users')
    .set({ availability, idleSince: context.clock.now() })
    .where('id', '=', userId)
    .where('availability', '<>', availability)
    .returning('id')
    .executeTakeFirst();

  if (changedRow) {
    await insertAuditEvent(context, { action: 'user.set_availability', entityId: userId });
    await routeCalls(context, { type: 'reevaluate' }, { userId });
    context.afterCommit(() => context.events.emit('userChanged', { userId }));
  }
  return getUser(context, userId);
}
