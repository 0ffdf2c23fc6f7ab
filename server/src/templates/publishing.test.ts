import { getTemplateProblems } from '@tendline/clinical-rules';
import { afterAll, describe, expect, test } from 'vitest';
import { buildError } from '../../test/expectedErrors';
import { buildFormField, createDraftTemplate, createPublishedTemplate } from '../../test/templateBuilders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import { createTemplateSchema, type FormTemplate, type TemplateFamily } from './schemas';
import { getPublishedTemplate } from './service';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin, caregiver, run } = await createTestOrganization(server);
const { items: starterTemplates } = await caregiver.get<Page<FormTemplate>>('/templates');

async function listPublishedIds(familyId: string): Promise<string[]> {
  const { items } = await caregiver.get<Page<FormTemplate>>('/templates');
  return items.filter((template) => template.familyId === familyId).map(({ id }) => id);
}

function sendPublish({ id, revision }: FormTemplate) {
  return admin.send('POST', `/templates/${id}/publish`, { revision });
}

describe('a new organization', () => {
  test('has five published forms', () => {
    expect(starterTemplates.map(({ name }) => name)).toEqual([
      'Breathing trouble',
      'Change in condition',
      'Fall assessment',
      'General visit',
      'Wound',
    ]);
  });

  test.each(starterTemplates)('could publish its form $name again', (template) => {
    expect(getTemplateProblems(createTemplateSchema.parse(template))).toEqual([]);
  });
});

describe('publishing', () => {
  test('points to each problem', async () => {
    const draft = await createDraftTemplate(admin, {
      fields: [
        buildFormField({ showIf: { fieldKey: 'site', op: 'eq', value: 'Hip' } }),
        buildFormField({ key: 'site', type: 'choice', label: '' }),
      ],
    });

    expect(await sendPublish(draft)).toMatchObject({
      status: 400,
      body: {
        fieldErrors: { 'fields.0': 'rule_field_not_earlier', 'fields.1': 'label_missing, options_missing' },
      },
    });
  });

  test('replaces the previous version', async () => {
    const { familyId } = await createPublishedTemplate(admin);

    const secondVersion = await createPublishedTemplate(admin, { familyId });

    expect(await listPublishedIds(familyId)).toEqual([secondVersion.id]);
  });

  test('can be retried', async () => {
    const draft = await createDraftTemplate(admin);
    await sendPublish(draft);

    expect(await sendPublish(draft)).toMatchObject({ status: 200, body: { status: 'published' } });
  });

  test('refuses a revision that another admin has changed', async () => {
    const draft = await createDraftTemplate(admin);
    await admin.put(`/templates/${draft.id}`, { ...draft, name: 'Changed' });

    expect(await sendPublish(draft)).toMatchObject(buildError(409, 'revision_conflict'));
  });

  test('gives a name to only one of two forms that race for it', async () => {
    const drafts = await Promise.all(['Pain', 'PAIN'].map((name) => createDraftTemplate(admin, { name })));

    const responses = await Promise.all(drafts.map(sendPublish));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('keeps a renamed version of the default form the default', async () => {
    const { familyId } = await run(getPublishedTemplate);

    const { id } = await createPublishedTemplate(admin, { familyId });

    expect(await run(getPublishedTemplate)).toMatchObject({ id });
  });
});

describe('a published version', () => {
  test.each(['PUT', 'DELETE'])('refuses %s', async (method) => {
    const template = await createPublishedTemplate(admin);

    expect(await admin.send(method, `/templates/${template.id}`, template)).toMatchObject(
      buildError(409, 'template_immutable'),
    );
  });

  test.each([{ fields: '[]' }, { status: 'draft' as const }, { status: 'retired' as const, name: 'Other' }])(
    'refuses the update %j in the database',
    async (columns) => {
      const { id } = await createPublishedTemplate(admin);

      await expect(
        run(({ db }) => db.updateTable('formTemplates').set(columns).where('id', '=', id).execute()),
      ).rejects.toThrow('immutable');
    },
  );

  test('refuses deletion in the database', async () => {
    const { id } = await createPublishedTemplate(admin);

    await expect(
      run(({ db }) => db.deleteFrom('formTemplates').where('id', '=', id).execute()),
    ).rejects.toThrow('immutable');
  });

  test('is listed for admins beside its next draft', async () => {
    const { id, familyId } = await createPublishedTemplate(admin);
    const draft = await createDraftTemplate(admin, { familyId });

    const { items } = await admin.get<Page<TemplateFamily>>('/template-families');

    expect(items.filter((family) => family.id === familyId)).toMatchObject([
      { published: { id, fieldCount: 1 }, draft: { id: draft.id, version: 2 } },
    ]);
  });
});

describe('retiring', () => {
  test('takes the form off the list', async () => {
    const { id, familyId } = await createPublishedTemplate(admin);

    await admin.post(`/templates/${id}/retire`);

    expect(await listPublishedIds(familyId)).toEqual([]);
  });

  test('leaves the version readable for its encounters', async () => {
    const { id, fields } = await createPublishedTemplate(admin);

    await admin.post(`/templates/${id}/retire`);

    expect(await caregiver.get(`/templates/${id}`)).toMatchObject({ status: 'retired', fields });
  });

  test('is refused for the default form', async () => {
    const { id } = await run(getPublishedTemplate);

    expect(await admin.send('POST', `/templates/${id}/retire`)).toMatchObject(
      buildError(409, 'template_is_default'),
    );
  });
});
