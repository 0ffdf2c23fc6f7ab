import { getTemplateProblems, type TemplateProblem } from '@tendline/clinical-rules';
import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertRevision } from '../database/revision';
import { ConflictError, ValidationError, type FieldErrors } from '../errors';
import { assertIsDraft, getTemplateForUpdate } from './locking';
import type { FormTemplate } from './schemas';
import { getTemplate } from './service';

function getProblemPath({ sections, fields }: FormTemplate, problem: TemplateProblem): string {
  switch (problem.scope) {
    case 'form':
      return 'fields';
    case 'section':
      return `sections.${sections.findIndex(({ key }) => key === problem.sectionKey)}`;
    case 'field':
      return `fields.${fields.findIndex(({ key }) => key === problem.fieldKey)}`;
  }
}

function assertHasNoProblem(template: FormTemplate): void {
  const fieldErrors: FieldErrors = {};
  for (const problem of getTemplateProblems(template)) {
    const path = getProblemPath(template, problem);
    fieldErrors[path] = fieldErrors[path] ? `${fieldErrors[path]}, ${problem.code}` : problem.code;
  }
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}

async function assertNameIsFree({ db }: RequestContext, { familyId, name }: FormTemplate): Promise<void> {
  const otherTemplate = await db
    .selectFrom('formTemplates')
    .select('id')
    .where('status', '=', 'published')
    .where('familyId', '<>', familyId)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
  if (otherTemplate) {
    const message = `The published template id=${otherTemplate.id} has this name`;
    throw new ConflictError('template_name_taken', message, { name: message });
  }
}

async function retirePublishedVersion({ db, clock }: RequestContext, familyId: string): Promise<void> {
  await db
    .updateTable('formTemplates')
    .set({ status: 'retired', updatedAt: clock.now() })
    .where('familyId', '=', familyId)
    .where('status', '=', 'published')
    .execute();
}

/** Replaces the family's published version. Repeating the request changes nothing. */
export async function publishTemplate(
  context: RequestContext,
  templateId: string,
  revision: number,
): Promise<FormTemplate> {
  const template = await getTemplateForUpdate(context, templateId);
  assertRevision(template, revision);
  if (template.status === 'published') return template;
  assertIsDraft(template);
  assertHasNoProblem(template);
  await assertNameIsFree(context, template);

  await retirePublishedVersion(context, template.familyId);
  await context.db
    .updateTable('formTemplates')
    .set({ status: 'published', updatedAt: context.clock.now() })
    .where('id', '=', templateId)
    .execute();
  await insertAuditEvent(context, { action: 'template.publish', entityId: templateId });
  return getTemplate(context, templateId);
}

/** Takes a published version off the list for new encounters. Repeating the request changes nothing. */
export async function retireTemplate(context: RequestContext, templateId: string): Promise<FormTemplate> {
  const template = await getTemplateForUpdate(context, templateId);
  if (template.status === 'retired') return template;
  if (template.status === 'draft') {
    throw new ValidationError({ id: 'Must name a published version; a draft is deleted instead' });
  }
  if (template.isDefault) {
    throw new ConflictError('template_is_default', `template id=${templateId} is the default form`);
  }

  await retirePublishedVersion(context, template.familyId);
  await insertAuditEvent(context, { action: 'template.retire', entityId: templateId });
  return getTemplate(context, templateId);
}
