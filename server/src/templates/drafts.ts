import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { assertRevision } from '../database/revision';
import { ConflictError, NotFoundError } from '../errors';
import { assertIsDraft, getTemplateForUpdate, lockTemplates } from './locking';
import type { CreateTemplateRequest, FormTemplate, UpdateTemplateRequest } from './schemas';
import { getTemplate } from './service';

type TemplateContent = Omit<UpdateTemplateRequest, 'revision'>;

function buildContentColumns({ clock }: RequestContext, content: TemplateContent) {
  return {
    name: content.name,
    description: content.description ?? null,
    sections: JSON.stringify(content.sections),
    fields: JSON.stringify(content.fields),
    updatedAt: clock.now(),
  };
}

async function getNextVersionColumns({ db }: RequestContext, familyId: string, draftId: string) {
  const latest = await db
    .selectFrom('formTemplates')
    .select(['id', 'version', 'status', 'isDefault'])
    .where('familyId', '=', familyId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new NotFoundError('template family', familyId));
  if (latest.status === 'draft' && latest.id !== draftId) {
    throw new ConflictError(
      'template_draft_exists',
      `familyId=${familyId} already has draft id=${latest.id}`,
    );
  }
  return { familyId, version: latest.version + 1, isDefault: latest.isDefault };
}

export async function createDraft(
  context: RequestContext,
  request: CreateTemplateRequest,
): Promise<FormTemplate> {
  const { id = randomUUID(), familyId, ...content } = request;
  await lockTemplates(context);
  const versionColumns = familyId
    ? await getNextVersionColumns(context, familyId, id)
    : { familyId: id, version: 1 };
  const requestHash = getRequestHash(context, request);

  const insertedRow = await context.db
    .insertInto('formTemplates')
    .values({ id, status: 'draft', requestHash, ...versionColumns, ...buildContentColumns(context, content) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) await insertAuditEvent(context, { action: 'template.create', entityId: id });
  else await assertIsRetry(context, { table: 'formTemplates', id, requestHash });
  return getTemplate(context, id);
}

export async function updateDraft(
  context: RequestContext,
  templateId: string,
  { revision, ...content }: UpdateTemplateRequest,
): Promise<FormTemplate> {
  const template = await getTemplateForUpdate(context, templateId);
  assertIsDraft(template);
  // A retry after a lost response names the old revision, and changes nothing.
  if (isDeepStrictEqual(template, { ...template, description: null, ...content })) return template;
  assertRevision(template, revision);

  await context.db
    .updateTable('formTemplates')
    .set({ ...buildContentColumns(context, content), revision: revision + 1 })
    .where('id', '=', templateId)
    .execute();
  await insertAuditEvent(context, { action: 'template.update', entityId: templateId });
  return getTemplate(context, templateId);
}

export async function deleteDraft(context: RequestContext, templateId: string): Promise<void> {
  assertIsDraft(await getTemplateForUpdate(context, templateId));
  await context.db.deleteFrom('formTemplates').where('id', '=', templateId).execute();
  await insertAuditEvent(context, { action: 'template.delete', entityId: templateId });
}
