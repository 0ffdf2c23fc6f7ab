import { randomUUID } from 'node:crypto';

import type { Encounter, FormTemplate, Patient, User } from '@/lib/api/types';
import { breathingTrouble } from '@/server/src/templates/starter/breathingTrouble';
import { changeInCondition } from '@/server/src/templates/starter/changeInCondition';
import { fall } from '@/server/src/templates/starter/fall';
import { generalVisit } from '@/server/src/templates/starter/generalVisit';
import type { StarterForm } from '@/server/src/templates/starter/starterForm';
import { wound } from '@/server/src/templates/starter/wound';
import {
  buildAdmin,
  buildClinician,
  buildFacility,
  buildOrganization,
  buildRecords,
  buildUser,
} from '@/test/builders';
import { buildAcceptedState, buildCallRequest } from '@/test/callBuilders';
import { buildEncounter, buildSignature, buildTemplate } from '@/test/encounterBuilders';
import { buildPhoneStep, buildStaffedQueue } from '@/test/queueBuilders';

import accounts from '../../accounts.json';
import type { FakeRecords } from '../records';
import { buildSampleCharts, buildSampleReading, getTimeAgo } from './patients';

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index=${index} is outside length=${items.length}`);
  return item;
}

function buildStarterTemplate({ name, description, isDefault, sections }: StarterForm): FormTemplate {
  return buildTemplate({
    // The default form keeps the builder's ID, to which `buildEncounter` refers.
    ...(!isDefault && { id: randomUUID() }),
    name,
    description,
    sections: sections.map(({ key, title }) => ({ key, title })),
    fields: sections.flatMap(({ key, fields }) =>
      fields.map((field) => ({ required: false, ...field, sectionKey: key })),
    ),
  });
}

function buildSubmittedNote(
  patient: Patient,
  caregiver: User,
  hourCount: number,
  concern: string,
): Encounter {
  const time = getTimeAgo(hourCount);
  return buildEncounter(patient, {
    status: 'submitted',
    answers: { concern },
    createdBy: caregiver.id,
    submittedByName: caregiver.name,
    createdAt: time,
    updatedAt: time,
    submittedAt: time,
  });
}

/** A finished call and its signed note. */
function buildPastVisit(patient: Patient, caregiver: User, clinician: User) {
  const callRequest = buildCallRequest({
    ...buildAcceptedState(),
    patient,
    requester: caregiver,
    acceptedByUser: clinician,
    reason: 'Cough and fever',
    status: 'completed',
    endReason: 'ended_by_participant',
    createdAt: getTimeAgo(26),
    acceptedAt: getTimeAgo(25.99),
    startedAt: getTimeAgo(25.98),
    endedAt: getTimeAgo(25.8),
    allowedActions: [],
  });
  const note: Encounter = {
    ...buildSubmittedNote(patient, caregiver, 26, 'Productive cough since this morning, and less alert.'),
    ...buildSignature(),
    callRequestId: callRequest.id,
    reason: callRequest.reason,
    signedBy: clinician.id,
    signedAt: getTimeAgo(25.5),
  };
  return { callRequest: { ...callRequest, encounterId: note.id }, note };
}

/** The data of `npm run dev:fake`, with the logins of dev/accounts.json. */
export function buildSampleRecords(): FakeRecords {
  const getEmail = (index: number) => getItem(accounts, index).email;
  const caregiver = buildUser({ email: getEmail(0) });
  const nursePractitioner = buildClinician({ email: getEmail(1) });
  const physician = buildClinician({ email: getEmail(2), name: 'Marcus Hale', credential: 'MD' });
  const admin = buildAdmin({ email: getEmail(3), name: 'Alex Morgan' });

  const charts = buildSampleCharts(caregiver);
  const patients = charts.map(({ patient }) => patient);
  const lowOxygen = buildSampleReading(getItem(patients, 0), caregiver, { type: 'spo2', value: 88 }, 0.3);
  const pastVisit = buildPastVisit(getItem(patients, 1), caregiver, physician);

  return buildRecords({
    organization: buildOrganization({ name: 'Lakeshore Senior Care' }),
    facilities: [buildFacility({ units: ['East', 'West', 'Rehab'] })],
    users: [caregiver, nursePractitioner, physician, admin],
    password: getItem(accounts, 0).password,
    patients: [...patients].sort((first, second) => first.familyName.localeCompare(second.familyName)),
    vitals: [lowOxygen, ...charts.flatMap(({ readings }) => readings)],
    templates: [changeInCondition, fall, wound, breathingTrouble, generalVisit].map(buildStarterTemplate),
    encounters: [
      buildSubmittedNote(getItem(patients, 2), caregiver, 3, 'Ate little at breakfast and lunch.'),
      pastVisit.note,
    ],
    queues: [buildStaffedQueue([nursePractitioner, physician], { escalation: [buildPhoneStep(120)] })],
    callRequests: [pastVisit.callRequest],
  });
}
