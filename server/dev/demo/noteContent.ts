import type { Answers } from '@tendline/clinical-rules';
import type { CreateVitalRequest } from '../../src/vitals/schemas';

export interface DemoNote {
  mrn: string;
  hoursAgo: number;
  /** Of a starter form. The default is the general visit. */
  templateName?: string;
  answers: Answers;
  /** Taken in the form's vitals fields. */
  readings?: Omit<CreateVitalRequest, 'patientId'>[];
  isDraft?: true;
  /** Without it, the note awaits a signature. */
  signature?: { assessment: string; plan: string };
  amendment?: { reason: string; answers: Answers; plan: string };
}

export const NOTES: DemoNote[] = [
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
    templateName: 'Fall assessment',
    answers: {
      hasFallen: true,
      isWitnessed: false,
      timeOnFloor: 'Under 10 minutes',
      location: 'Beside the bed',
      description:
        'Found sitting on the floor beside his bed. Small skin tear on the left forearm. Moves all limbs without pain.',
      injurySites: ['Arm or wrist'],
      headStrike: 'Not known',
      headSigns: ['None seen'],
      bloodThinner: 'No',
      alertness: 'As usual',
      painScore: 2,
      possibleCauses: ['No walker or cane'],
      careGiven: ['Helped up', 'Wound dressed', 'Neuro checks started'],
      notified: ['Charge nurse', 'Family or representative'],
    },
    readings: [
      { type: 'bp', value: 118, value2: 70 },
      { type: 'hr', value: 84 },
      { type: 'spo2', value: 96, oxygenFlowLpm: 0 },
    ],
    signature: {
      assessment: 'Unwitnessed fall with a skin tear. No sign of head injury or fracture.',
      plan: 'Neurological checks for 24 hours. Change the dressing every 3 days. Physical therapy to review transfers.',
    },
    amendment: {
      reason: 'His son reports that he has felt dizzy on standing all week.',
      answers: { possibleCauses: ['Dizziness', 'No walker or cane'] },
      plan: 'Neurological checks for 72 hours. Lying and standing blood pressure each shift for 3 days. Change the dressing every 3 days. Physical therapy to review transfers.',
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
  {
    mrn: '20761',
    hoursAgo: 0.05,
    templateName: 'Fall assessment',
    answers: {
      hasFallen: true,
      isWitnessed: true,
      location: 'Bathroom',
      description:
        'Stood up from the toilet, said that she was dizzy, and slid down the wall onto her right side. The aide protected her head.',
      injurySites: ['Hip'],
      hipSigns: ['Groin pain'],
      headStrike: 'No',
      headSigns: ['None seen'],
      bloodThinner: 'No',
      alertness: 'As usual',
      painScore: 6,
      possibleCauses: ['Dizziness'],
      careGiven: ['Kept still', 'Cold pack'],
      notified: ['Charge nurse'],
    },
    readings: [
      { type: 'bp', value: 104, value2: 62 },
      { type: 'hr', value: 96 },
      { type: 'spo2', value: 95, oxygenFlowLpm: 0 },
    ],
  },
  {
    mrn: '21152',
    hoursAgo: 0.5,
    templateName: 'Wound',
    isDraft: true,
    answers: {
      site: 'Left heel',
      woundType: 'Pressure injury',
      pressureStage: 'Stage 2',
      isNew: true,
      lengthCm: 2.5,
      widthCm: 1.5,
    },
  },
];
