import type { OrganizationContext } from '../context';

const SECTIONS = [{ key: 'bedside', title: 'At the bedside' }];

// None is required: a clinician must be able to sign the note of a call for which no form was filled in.
const FIELDS = [
  { key: 'concern', label: 'What has changed?' },
  { key: 'findings', label: 'What did you observe?' },
  { key: 'interventions', label: 'What has been done so far?' },
].map((field) => ({ ...field, sectionKey: 'bedside', type: 'text', required: false }));

export const GENERAL_VISIT_TEMPLATE_NAME = 'General visit';

/** Every organization needs this template: an encounter that names none uses it. */
export async function insertGeneralVisitTemplate({ db }: OrganizationContext): Promise<void> {
  await db
    .insertInto('formTemplates')
    .values({
      name: GENERAL_VISIT_TEMPLATE_NAME,
      version: 1,
      status: 'published',
      sections: JSON.stringify(SECTIONS),
      fields: JSON.stringify(FIELDS),
    })
    .execute();
}
