import { randomUUID } from 'node:crypto';
import type { OrganizationContext } from '../../context';
import { breathingTrouble } from './breathingTrouble';
import { changeInCondition } from './changeInCondition';
import { fall } from './fall';
import { generalVisit } from './generalVisit';
import type { StarterForm } from './starterForm';
import { wound } from './wound';

const STARTER_FORMS = [changeInCondition, fall, wound, breathingTrouble, generalVisit];

function buildContentColumns({ name, description, isDefault, sections }: StarterForm) {
  const fields = sections.flatMap((section) =>
    section.fields.map((field) => ({ required: false, ...field, sectionKey: section.key })),
  );
  return {
    name,
    description,
    isDefault: isDefault ?? false,
    sections: JSON.stringify(sections.map(({ key, title }) => ({ key, title }))),
    fields: JSON.stringify(fields),
  };
}

/** Every new organization needs these: the note of a call uses the default one. */
export async function insertStarterTemplates({ db, clock }: OrganizationContext): Promise<void> {
  const rows = STARTER_FORMS.map((form) => {
    const id = randomUUID();
    const versionColumns = { id, familyId: id, version: 1, status: 'published' as const };
    return { ...versionColumns, ...buildContentColumns(form), updatedAt: clock.now() };
  });
  await db.insertInto('formTemplates').values(rows).execute();
}
