import type { OrganizationContext } from '../context';
import { loadPage, type Page, type PageQuery } from '../database/pagination';
import { NotFoundError } from '../errors';
import { GENERAL_VISIT_TEMPLATE_NAME } from './generalVisitTemplate';
import type { FormTemplate } from './schemas';

function selectTemplates({ db }: OrganizationContext) {
  return db.selectFrom('formTemplates').select(['id', 'name', 'version', 'status', 'sections', 'fields']);
}

export function getTemplate(context: OrganizationContext, templateId: string): Promise<FormTemplate> {
  return selectTemplates(context)
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow(() => new NotFoundError('template', templateId));
}

/** Returns the template for a new encounter: the general visit, unless `templateId` names another. */
export function getPublishedTemplate(
  context: OrganizationContext,
  templateId?: string,
): Promise<FormTemplate> {
  const templates = selectTemplates(context).where('status', '=', 'published');
  const matches = templateId
    ? templates.where('id', '=', templateId)
    : templates.where('name', '=', GENERAL_VISIT_TEMPLATE_NAME).orderBy('version', 'desc');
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
