import { randomUUID } from 'node:crypto';
import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { afterAll, describe, expect, test } from 'vitest';
import { buildError, buildFieldError, FORBIDDEN, NOT_FOUND } from '../../test/expectedErrors';
import {
  buildFormField,
  buildTemplateRequest,
  createDraftTemplate,
  createPublishedTemplate,
} from '../../test/templateBuilders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { CreateTemplateRequest } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin, caregiver, clinician } = await createTestOrganization(server);

function buildFields(fieldCount: number) {
  return Array.from({ length: fieldCount }, (_, index) => buildFormField({ key: `field${index}` }));
}

describe('creating a draft', () => {
  test('accepts a form that still has problems', async () => {
    const fields = [buildFormField({ type: 'choice', label: '' })];

    expect(await createDraftTemplate(admin, { fields })).toMatchObject({
      status: 'draft',
      version: 1,
      fields,
    });
  });

  test('can be retried for the next version of a form', async () => {
    const { familyId } = await createPublishedTemplate(admin);
    const request = buildTemplateRequest({ id: randomUUID(), familyId });

    await admin.post('/templates', request);

    expect(await admin.post('/templates', request)).toMatchObject({ id: request.id, version: 2 });
  });

  test('is refused while the form has another draft', async () => {
    const { familyId } = await createDraftTemplate(admin);

    expect(await admin.send('POST', '/templates', buildTemplateRequest({ familyId }))).toMatchObject(
      buildError(409, 'template_draft_exists'),
    );
  });

  test("is refused for another organization's form", async () => {
    const { familyId } = await createPublishedTemplate((await createTestOrganization(server)).admin);

    expect(await admin.send('POST', '/templates', buildTemplateRequest({ familyId }))).toMatchObject(
      NOT_FOUND,
    );
  });

  test.each([caregiver, clinician])('is refused for $name, who is no admin', async (user) => {
    expect(await user.send('POST', '/templates', buildTemplateRequest())).toMatchObject(FORBIDDEN);
  });

  test('accepts the greatest number of fields', async () => {
    const { fields } = await createDraftTemplate(admin, {
      fields: buildFields(INPUT_LIMITS.templateFieldCount),
    });

    expect(fields).toHaveLength(INPUT_LIMITS.templateFieldCount);
  });

  test.each<[string, Partial<CreateTemplateRequest>, string]>([
    ['one field too many', { fields: buildFields(INPUT_LIMITS.templateFieldCount + 1) }, 'fields'],
    ['a repeated key', { fields: [buildFormField(), buildFormField()] }, 'fields.1.key'],
    ['a reserved key', { fields: [buildFormField({ key: 'constructor' })] }, 'fields.0.key'],
    ['an unknown section', { fields: [buildFormField({ sectionKey: 'other' })] }, 'fields.0.sectionKey'],
    [
      'fields out of section order',
      {
        sections: ['main', 'other'].map((key) => ({ key, title: key })),
        fields: [buildFormField({ key: 'first', sectionKey: 'other' }), buildFormField()],
      },
      'fields.1.sectionKey',
    ],
  ])('refuses %s', async (_, overrides, expectedPath) => {
    expect(await admin.send('POST', '/templates', buildTemplateRequest(overrides))).toMatchObject(
      buildFieldError(expectedPath),
    );
  });
});

describe('a draft', () => {
  test('is hidden from a caregiver', async () => {
    const { id } = await createDraftTemplate(admin);

    expect(await caregiver.send('GET', `/templates/${id}`)).toMatchObject(NOT_FOUND);
  });

  test('stores an edit as its next revision', async () => {
    const draft = await createDraftTemplate(admin);

    expect(await admin.put(`/templates/${draft.id}`, { ...draft, name: 'Skin check' })).toMatchObject({
      name: 'Skin check',
      revision: 2,
    });
  });

  test('accepts a retried edit', async () => {
    const draft = await createDraftTemplate(admin);
    const edit = { ...draft, name: 'Skin check' };
    await admin.put(`/templates/${draft.id}`, edit);

    expect(await admin.put(`/templates/${draft.id}`, edit)).toMatchObject({ revision: 2 });
  });

  test('refuses an edit of an older revision', async () => {
    const draft = await createDraftTemplate(admin);
    await admin.put(`/templates/${draft.id}`, { ...draft, name: 'Skin check' });

    expect(await admin.send('PUT', `/templates/${draft.id}`, { ...draft, name: 'Pain' })).toMatchObject(
      buildError(409, 'revision_conflict'),
    );
  });

  test('can be deleted', async () => {
    const { id } = await createDraftTemplate(admin);

    await admin.send('DELETE', `/templates/${id}`);

    expect(await admin.send('GET', `/templates/${id}`)).toMatchObject(NOT_FOUND);
  });
});
