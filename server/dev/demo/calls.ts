import type { CreateCallRequest } from '../../src/calls/schemas';
import { actOnCallRequest, createCallRequest } from '../../src/calls/service';
import type { RequestContext } from '../../src/context';
import { signEncounter } from '../../src/encounters/editing';
import type { Patient } from '../../src/patients/schemas';
import { insertConnection } from '../../src/realtime/presence';
import { setAvailability } from '../../src/routing/availability';
import { reevaluateRouting } from '../../src/routing/service';
import { rewindClock } from '../userContext';
import { findPatientByMrn } from './patients';

interface Staff {
  caregiver: RequestContext;
  clinician: RequestContext;
}

interface DemoVisit {
  hoursAgo: number;
  caller: keyof Staff;
  mrn: string;
  request: Pick<CreateCallRequest, 'reason' | 'urgency'>;
  durationSec: number;
  note: { assessment: string; plan: string };
}

const VISITS: DemoVisit[] = [
  {
    hoursAgo: 4 * 24 + 2,
    caller: 'caregiver',
    mrn: '17324',
    request: { reason: 'Wheezing, more short of breath than usual', urgency: 'urgent' },
    durationSec: 545,
    note: {
      assessment: 'Mild COPD exacerbation. Speaking in full sentences.',
      plan: 'Albuterol nebulizer every 4 hours for 2 days. Prednisone 40 mg daily for 5 days.',
    },
  },
  {
    hoursAgo: 3 * 24 - 6,
    caller: 'clinician',
    mrn: '17324',
    request: { reason: 'Follow-up on breathing' },
    durationSec: 250,
    note: {
      assessment: 'Improving. No wheeze at rest.',
      plan: 'Finish the prednisone. Nebulizer as needed.',
    },
  },
  {
    hoursAgo: 7,
    caller: 'caregiver',
    mrn: '21140',
    request: { reason: 'Redness at the hip incision', urgency: 'routine' },
    durationSec: 410,
    note: {
      assessment: 'Irritation from the dressing adhesive. The incision is closed and dry.',
      plan: 'Change to a silicone dressing. Mark the edge of the redness, and call if it spreads.',
    },
  },
];

/** Returns a function that gives a user's context at `elapsedSec` after a moment `hoursAgo` in the past. */
function createReplay(hoursAgo: number) {
  return (context: RequestContext, elapsedSec: number) => rewindClock(context, hoursAgo - elapsedSec / 3600);
}

async function replayVisit(staff: Staff, patients: Patient[], visit: DemoVisit): Promise<void> {
  const at = createReplay(visit.hoursAgo);
  const caller = staff[visit.caller];
  const callee = visit.caller === 'caregiver' ? staff.clinician : staff.caregiver;
  const patientId = findPatientByMrn(patients, visit.mrn).id;

  const { id } = await createCallRequest(at(caller, 0), { patientId, ...visit.request });
  const { encounterId } = await actOnCallRequest(at(callee, 9), id, { type: 'accept' });
  await actOnCallRequest(at(callee, 11), id, { type: 'join' });
  await actOnCallRequest(at(caller, 14), id, { type: 'join' });
  await actOnCallRequest(at(caller, 14 + visit.durationSec), id, { type: 'end' });
  if (encounterId === null) throw new Error(`callId=${id} has no encounter`);
  await signEncounter(at(staff.clinician, visit.durationSec + 200), encounterId, {
    revision: 1,
    ...visit.note,
  });
}

async function replayEscalation({ caregiver }: Staff, patientId: string): Promise<void> {
  const at = createReplay(30);
  const { id } = await createCallRequest(at(caregiver, 0), {
    patientId,
    reason: 'Dizzy on standing',
    urgency: 'urgent',
  });
  for (const elapsedSec of [31, 62, 123]) await reevaluateRouting(at(caregiver, elapsedSec));
  await actOnCallRequest(at(caregiver, 135), id, { type: 'dial' });
  await actOnCallRequest(at(caregiver, 420), id, { type: 'report_phone_outcome', reached: true });
}

async function replayMiss({ caregiver }: Staff, patientId: string, queueId: string): Promise<void> {
  const at = createReplay(2 * 24 + 1);
  const { id } = await createCallRequest(at(caregiver, 0), {
    patientId,
    queueId,
    reason: 'Question about a sleep aid',
  });
  await reevaluateRouting(at(caregiver, 31));
  await actOnCallRequest(at(caregiver, 50), id, { type: 'acknowledge' });
}

/** Replays past calls through the real routing, and leaves the clinician available. */
export async function insertCallHistory(
  staff: Staff,
  patients: Patient[],
  backupQueueId: string,
): Promise<void> {
  await setAvailability(rewindClock(staff.clinician, 5 * 24), 'available');
  const connection = await insertConnection(staff.clinician);

  for (const visit of VISITS) await replayVisit(staff, patients, visit);
  await replayMiss(staff, findPatientByMrn(patients, '19877').id, backupQueueId);
  await replayEscalation(staff, findPatientByMrn(patients, '20761').id);

  await staff.clinician.db.deleteFrom('socketConnections').where('id', '=', connection.id).execute();
}
