import { randomUUID } from 'node:crypto';

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { ApiError } from '@/lib/api/ApiError';
import type { FormTemplate, Schemas, TemplateFamily } from '@/lib/api/types';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getPage, getRecordById } from '../route';

function getSummary(template: FormTemplate): Schemas['TemplateSummary'] {
  const { familyId, isDefault, sections, fields, ...summary } = template;
  return { ...summary, fieldCount: fields.length };
}

function getFamilies({ templates }: FakeRecords): TemplateFamily[] {
  const families = Object.values(groupBy(templates, 'familyId')).map((versions) => {
    const latest = versions.reduce((newest, other) => (other.version > newest.version ? other : newest));
    const published = versions.find(({ status }) => status === 'published');
    return {
      id: latest.familyId,
      name: latest.name,
      isDefault: latest.isDefault,
      draft: latest.status === 'draft' ? getSummary(latest) : null,
      published: published ? getSummary(published) : null,
      latest: getSummary(latest),
    };
  });
  return sortBy(families, 'name');
}

function getContent({ name, description, sections, fields }: Schemas['CreateTemplateRequest']) {
  return { name, description: description || null, sections, fields, updatedAt: new Date().toISOString() };
}

function getDraft(records: FakeRecords, id: string): FormTemplate {
  const template = getRecordById(records.templates, id);
  if (template.status !== 'draft') throw new ApiError('template_immutable', 409);
  return template;
}

function getPublishedTemplates({ templates }: FakeRecords): FormTemplate[] {
  return templates.filter(({ status }) => status === 'published');
}

export const templateRoutes = [
  defineFakeRoute('get', '/templates', ({ records, query }) =>
    getPage(getPublishedTemplates(records), query),
  ),
  defineFakeRoute('get', '/template-families', ({ records, query }) => getPage(getFamilies(records), query)),
  defineFakeRoute('get', '/templates/{id}', ({ records, path }) => getRecordById(records.templates, path.id)),
  defineFakeRoute('post', '/templates', ({ records, body }) => {
    const { id = randomUUID(), familyId } = body;
    if (records.templates.some((template) => template.id === id)) throw new ApiError('id_conflict', 409);
    const family = familyId ? getRecordById(getFamilies(records), familyId) : undefined;
    if (family?.draft) throw new ApiError('template_draft_exists', 409);
    const draft: FormTemplate = {
      ...getContent(body),
      id,
      familyId: familyId ?? id,
      isDefault: family?.isDefault ?? false,
      version: (family?.latest.version ?? 0) + 1,
      status: 'draft',
      revision: 1,
    };
    records.templates.push(draft);
    return draft;
  }),
  defineFakeRoute('put', '/templates/{id}', ({ records, path, body }) => {
    const draft = getDraft(records, path.id);
    if (body.revision !== draft.revision) throw new ApiError('revision_conflict', 409);
    return Object.assign(draft, getContent(body), { revision: draft.revision + 1 });
  }),
  defineFakeRoute('delete', '/templates/{id}', ({ records, path }) => {
    records.templates.splice(records.templates.indexOf(getDraft(records, path.id)), 1);
    return undefined;
  }),
  defineFakeRoute('post', '/templates/{id}/publish', ({ records, path, body }) => {
    const template = getRecordById(records.templates, path.id);
    if (body.revision !== template.revision) throw new ApiError('revision_conflict', 409);
    const published = getPublishedTemplates(records);
    if (published.some(({ familyId, name }) => familyId !== template.familyId && name === template.name)) {
      throw new ApiError('template_name_taken', 409);
    }
    const previousVersion = published.find(({ familyId }) => familyId === template.familyId);
    if (previousVersion) previousVersion.status = 'retired';
    template.status = 'published';
    return template;
  }),
  defineFakeRoute('post', '/templates/{id}/retire', ({ records, path }) => {
    const template = getRecordById(records.templates, path.id);
    if (template.isDefault) throw new ApiError('template_is_default', 409);
    template.status = 'retired';
    return template;
  }),
];
