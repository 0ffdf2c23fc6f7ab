import { sql } from 'kysely';
import type { OrganizationContext } from '../context';
import { ConflictError } from '../errors';
import type { FormTemplate } from './schemas';
import { getTemplate } from './service';

/** Runs an organization's template changes one at a time, because they check names and versions across rows. */
export async function lockTemplates({ db, orgId }: OrganizationContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`templates:${orgId}`}, 0))`.execute(db);
}

export async function getTemplateForUpdate(
  context: OrganizationContext,
  templateId: string,
): Promise<FormTemplate> {
  await lockTemplates(context);
  return getTemplate(context, templateId);
}

export function assertIsDraft({ id, status }: FormTemplate): void {
  if (status !== 'draft') {
    throw new ConflictError('template_immutable', `template id=${id} has status=${status} and is immutable`);
  }
}
