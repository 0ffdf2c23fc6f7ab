import { sql } from 'kysely';
import type { OrganizationContext, RequestContext } from '../context';
import { loadPage, type Page, type PageQuery } from '../database/pagination';
import { NotFoundError } from '../errors';
import type { FormTemplate, TemplateFamily } from './schemas';

const VERSION_COLUMNS = ['id', 'name', 'description', 'version', 'status', 'revision', 'updatedAt'] as const;

function selectTemplates({ db }: OrganizationContext) {
  return db
    .selectFrom('formTemplates')
    .select([...VERSION_COLUMNS, 'familyId', 'isDefault', 'sections', 'fields']);
}

/** Returns any version, a draft too. */
export function getTemplate(context: OrganizationContext, templateId: string): Promise<FormTemplate> {
  return selectTemplates(context)
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow(() => new NotFoundError('template', templateId));
}

/** Only admins see drafts. */
export async function getVisibleTemplate(context: RequestContext, templateId: string): Promise<FormTemplate> {
  const template = await getTemplate(context, templateId);
  if (template.status === 'draft' && context.user.role !== 'admin') {
    throw new NotFoundError('template', templateId);
  }
  return template;
}

/**
 * Returns the template for a new encounter: the default form, unless `templateId` names a version. That
 * version may have been retired since, because a note that was begun offline keeps its version.
 */
export function getPublishedTemplate(
  context: OrganizationContext,
  templateId?: string,
): Promise<FormTemplate> {
  const matches = templateId
    ? selectTemplates(context).where('id', '=', templateId).where('status', '<>', 'draft')
    : selectTemplates(context).where('isDefault', '=', true).where('status', '=', 'published');
  return matches.executeTakeFirstOrThrow(
    () => new NotFoundError('published template', templateId ?? 'default'),
  );
}

export function listPublishedTemplates(
  context: OrganizationContext,
  query: PageQuery,
): Promise<Page<FormTemplate>> {
  const templates = selectTemplates(context).where('status', '=', 'published');
  return loadPage(templates, { table: 'formTemplates', column: 'name', direction: 'asc' }, query);
}

export async function listTemplateFamilies(
  { db }: OrganizationContext,
  query: PageQuery,
): Promise<Page<TemplateFamily>> {
  const summaries = db
    .selectFrom('formTemplates')
    .select([...VERSION_COLUMNS, 'familyId', sql<number>`jsonb_array_length(fields)`.as('fieldCount')]);
  const latestVersions = summaries.select('isDefault').where(
    'version',
    '=',
    sql<number>`(
      select max(version) from form_templates as sibling where sibling.family_id = form_templates.family_id
    )`,
  );
  const page = await loadPage(
    latestVersions,
    { table: 'formTemplates', column: 'name', direction: 'asc' },
    query,
  );
  const publishedVersions = await summaries.where('status', '=', 'published').execute();
  const publishedByFamilyId = new Map(
    publishedVersions.map(({ familyId, ...summary }) => [familyId, summary]),
  );

  const items = page.items.map(({ familyId, isDefault, ...latest }) => ({
    id: familyId,
    name: latest.name,
    isDefault,
    draft: latest.status === 'draft' ? latest : null,
    published: publishedByFamilyId.get(familyId) ?? null,
    latest,
  }));
  return { ...page, items };
}
