export const SEXES = ['female', 'male', 'other', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const CODE_STATUSES = ['full_code', 'dnr', 'dnr_dni', 'comfort_care'] as const;
export type CodeStatus = (typeof CODE_STATUSES)[number];

export const ALLERGY_STATUSES = ['recorded', 'none_known', 'not_recorded'] as const;
export type AllergyStatus = (typeof ALLERGY_STATUSES)[number];

export const PATIENT_STATUSES = ['active', 'hospitalized', 'discharged', 'deceased'] as const;
export type PatientStatus = (typeof PATIENT_STATUSES)[number];

export const URGENCIES = ['routine', 'urgent', 'emergent'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** Inclusive limits that the app's forms and the server's schemas both apply. */
export const INPUT_LIMITS = {
  nameLength: 100,
  mrnLength: 64,
  roomLength: 32,
  listItemLength: 200,
  listItemCount: 100,
  reasonLength: 500,
  freeTextLength: 20_000,
  queueMemberCount: 500,
  escalationStepCount: 10,
  minEscalationSec: 10,
  maxEscalationSec: 3600,
  templateFieldCount: 300,
  templateSectionCount: 50,
  fieldOptionCount: 50,
  fieldLabelLength: 200,
  fieldOptionLength: 100,
  fieldUnitLength: 20,
  helpTextLength: 500,
  pageSize: 200,
  maxOxygenFlowLpm: 80,
} as const;
