import { ApiError } from '@/lib/api/ApiError';
import type { Encounter, Schemas, User } from '@/lib/api/types';
import { formatUserName } from '@/lib/format/text';
import { buildEncounter } from '@/test/encounterBuilders';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getPage, getRecordById, type FakeRoute } from '../route';

type ChangeRequest = Schemas['UpdateEncounterRequest'];

/** Refuses a stale revision, unless the last change carried the same edit token. */
function changeEncounter(encounter: Encounter, request: ChangeRequest, fields: Partial<Encounter> = {}) {
  const { revision, edit, answers = encounter.answers } = request;
  const { assessment = encounter.assessment, plan = encounter.plan } = request;
  if (revision !== encounter.revision && edit?.id !== encounter.lastEditId) {
    throw new ApiError('revision_conflict', 409);
  }
  return Object.assign(encounter, fields, {
    answers,
    assessment,
    plan,
    revision: encounter.revision + 1,
    lastEditId: edit?.id ?? null,
    updatedAt: new Date().toISOString(),
  });
}

function buildSignatureFields(user: User) {
  const signedAt = new Date().toISOString();
  return { signedBy: user.id, signedByName: formatUserName(user), signedAt, reviewerName: null };
}

function getVersions(records: FakeRecords, encounterId: string): Encounter[] {
  let version = getRecordById(records.encounters, encounterId);
  while (version.previousVersionId) version = getRecordById(records.encounters, version.previousVersionId);
  const versions = [version];
  while (version.nextVersionId) {
    version = getRecordById(records.encounters, version.nextVersionId);
    versions.push(version);
  }
  return versions;
}

const pdfRoute: FakeRoute = {
  method: 'get',
  expressPath: '/encounters/:id/pdf',
  createHandler: () => (_request, response) => {
    response.type('application/pdf').send(Buffer.from('%PDF-1.7'));
  },
};

export const encounterRoutes = [
  pdfRoute,
  defineFakeRoute('get', '/encounters', ({ records, user, query }) => {
    const encounters = records.encounters
      .filter(({ nextVersionId }) => nextVersionId === null)
      .filter(({ patientId }) => !query.patientId || patientId === query.patientId)
      .filter(({ signedAt }) => !query.awaitingSignature || signedAt === null)
      .filter(({ status, createdBy }) => !query.ownDrafts || (status === 'draft' && createdBy === user.id));
    return getPage(encounters, query);
  }),
  defineFakeRoute('get', '/encounters/{id}', ({ records, path }) =>
    getRecordById(records.encounters, path.id),
  ),
  defineFakeRoute('post', '/encounters', ({ records, user, body: { sentAt: _sentAt, ...fields } }) => {
    const storedEncounter = records.encounters.find(({ id }) => id === fields.id);
    if (storedEncounter) return storedEncounter;
    const template = records.templates.find(({ id }) => id === fields.templateId);
    const encounter = buildEncounter(getRecordById(records.patients, fields.patientId), {
      ...fields,
      ...(template && { templateName: template.name, templateVersion: template.version }),
      createdBy: user.id,
      createdByName: user.name,
      clinicianId: user.role === 'clinician' ? user.id : null,
    });
    records.encounters.unshift(encounter);
    return encounter;
  }),
  defineFakeRoute('patch', '/encounters/{id}', ({ records, path, body }) =>
    changeEncounter(getRecordById(records.encounters, path.id), body),
  ),
  defineFakeRoute('post', '/encounters/{id}/submit', ({ records, user, path, body }) =>
    changeEncounter(getRecordById(records.encounters, path.id), body, {
      status: 'submitted',
      submittedAt: body.submittedAt ?? new Date().toISOString(),
      submittedByName: user.name,
    }),
  ),
  defineFakeRoute('post', '/encounters/{id}/review', ({ records, user, path }) => {
    const encounter = getRecordById(records.encounters, path.id);
    if (encounter.status !== 'submitted') return encounter;
    return Object.assign(encounter, {
      status: 'in_review',
      reviewerName: user.name,
      clinicianId: user.id,
    } as const);
  }),
  defineFakeRoute('post', '/encounters/{id}/discard', ({ records, path }) => {
    records.encounters = records.encounters.filter(({ id }) => id !== path.id);
  }),
  defineFakeRoute('post', '/encounters/{id}/sign', ({ records, user, path, body }) =>
    changeEncounter(getRecordById(records.encounters, path.id), body, {
      ...buildSignatureFields(user),
      status: 'signed',
    }),
  ),
  defineFakeRoute(
    'post',
    '/encounters/{id}/amend',
    ({ records, user, path, body: { reason, ...content } }) => {
      const previous = getRecordById(records.encounters, path.id);
      if (previous.nextVersionId === content.id) return getRecordById(records.encounters, content.id);
      if (previous.nextVersionId) throw new ApiError('encounter_superseded', 409);
      const amendment: Encounter = {
        ...previous,
        ...content,
        ...buildSignatureFields(user),
        status: 'amended',
        version: previous.version + 1,
        previousVersionId: previous.id,
        amendmentReason: reason,
      };
      previous.nextVersionId = amendment.id;
      records.encounters.unshift(amendment);
      return amendment;
    },
  ),
  defineFakeRoute('get', '/encounters/{id}/versions', ({ records, path }) => ({
    items: getVersions(records, path.id),
  })),
];
