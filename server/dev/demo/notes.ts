import type { RequestContext } from '../../src/context';
import { signEncounter, submitEncounter } from '../../src/encounters/editing';
import { createEncounter } from '../../src/encounters/service';
import type { Patient } from '../../src/patients/schemas';
import { rewindClock } from '../userContext';
import { findPatientByMrn } from './patients';

interface DemoNote {
  mrn: string;
  hoursAgo: number;
  answers: Record<string, string>;
  /** Without it, the note awaits a signature. */
  signature?: { assessment: string; plan: string };
}

const NOTES: DemoNote[] = [
  {
    mrn: '20418',
    hoursAgo: 12 * 24 + 3,
    answers: {
      concern: 'Monthly review.',
      findings: 'Comfortable at rest. Walks to the dining room with a walker.',
    },
    signature: {
      assessment: 'Heart failure is compensated. Atrial fibrillation is rate controlled.',
      plan: 'Continue current medications. Weigh daily, and call for a gain of 3 lb in 3 days.',
    },
  },
  {
    mrn: '20418',
    hoursAgo: 2 * 24 + 5,
    answers: {
      concern: 'New ankle swelling, and more tired than usual.',
      findings: 'Trace edema of both ankles. Lungs clear. No chest pain.',
      interventions: 'Legs elevated. Reviewed sodium intake with dietary.',
    },
    signature: {
      assessment: 'Early fluid retention without respiratory distress.',
      plan: 'One extra dose of furosemide 20 mg today. Basic metabolic panel in the morning. Call if SpO2 falls below 90%.',
    },
  },
  {
    mrn: '19877',
    hoursAgo: 6 * 24 + 9,
    answers: {
      concern: 'Found sitting on the floor beside his bed.',
      findings: 'Alert, at his baseline. Small skin tear on the left forearm. Moves all limbs without pain.',
      interventions: 'Wound cleaned and dressed. Neurological checks started. Son informed.',
    },
    signature: {
      assessment: 'Unwitnessed fall with a skin tear. No sign of head injury or fracture.',
      plan: 'Neurological checks for 72 hours. Change the dressing every 3 days. Physical therapy to review transfers.',
    },
  },
  {
    mrn: '21003',
    hoursAgo: 23,
    answers: {
      concern: 'Glucose 262 after a family visit.',
      findings: 'No symptoms. Eating and drinking well.',
    },
    signature: {
      assessment: 'Hyperglycemia after a change in diet. No sign of infection.',
      plan: 'Keep the glargine dose. Check glucose before meals for 3 days, and call if it is above 300.',
    },
  },
  {
    mrn: '18550',
    hoursAgo: 0.1,
    answers: {
      concern: 'Fever since last night, and coughing with meals.',
      findings: 'Crackles at the right base. Alert and answering questions.',
      interventions: 'Head of bed raised. Acetaminophen 650 mg given.',
    },
  },
];

export async function insertNotes(
  caregiver: RequestContext,
  clinician: RequestContext,
  patients: Patient[],
): Promise<void> {
  for (const { mrn, hoursAgo, answers, signature } of NOTES) {
    const author = rewindClock(caregiver, hoursAgo);
    const draft = await createEncounter(author, { patientId: findPatientByMrn(patients, mrn).id, answers });
    const { id, revision } = await submitEncounter(author, draft.id, { revision: draft.revision });
    if (signature)
      await signEncounter(rewindClock(clinician, hoursAgo - 0.4), id, { revision, ...signature });
  }
}
