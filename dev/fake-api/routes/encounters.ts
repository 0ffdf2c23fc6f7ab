import type { Encounter } from '@/lib/api/types';
import { formatUserName } from '@/lib/format/text';
import { buildEncounter } from '@/test/encounterBuilders';

import { defineFakeRoute, getPage, getRecordById } from '../route';

function updateEncounter(encounter: Encounter, changes: Partial<Encounter>): Encounter {
  return Object.assign(encounter, changes, { revision: encounter.revision + 1 });
}

export const encounterRoutes = [
  defineFakeRoute('get', '/templates', ({ records, query }) => getPage(records.templates, query)),
  defineFakeRoute('get', '/templates/{id}', ({ records, path }) => getRecordById(records.templates, path.id)),
  defineFakeRoute('get', '/encounters', ({ records, query }) => {
    const encounters = records.encounters.filter(({ patientId, signedAt }) =>
      query.patientId ? patientId === query.patientId : signedAt === null,
    );
    return getPage(encounters, query);
  }),
  defineFakeRoute('get', '/encounters/{id}', ({ records, path }) =>
    getRecordById(records.encounters, path.id),
  ),
  defineFakeRoute('post', '/encounters', ({ records, user, body }) => {
    const storedEncounter = records.encounters.find(({ id }) => id === body.id);
    if (storedEncounter) return storedEncounter;
    const patient = getRecordById(records.patients, body.patientId);
    const encounter = buildEncounter(patient, { ...body, createdBy: user.id, createdByName: user.name });
    records.encounters.unshift(encounter);
    return encounter;
  }),
  defineFakeRoute('post', '/encounters/{id}/submit', ({ records, path, body }) =>
    updateEncounter(getRecordById(records.encounters, path.id), { ...body, status: 'submitted' }),
  ),
  defineFakeRoute('post', '/encounters/{id}/sign', ({ records, user, path, body }) =>
    updateEncounter(getRecordById(records.encounters, path.id), {
      ...body,
      status: 'signed',
      signedBy: user.id,
      signedByName: formatUserName(user),
      signedAt: new Date().toISOString(),
    }),
  ),
];
