import type { BranchingRule, FormField, FormSection, VitalType } from '@tendline/clinical-rules';

/** Optional unless `required` is set. */
export type StarterField = Omit<FormField, 'sectionKey' | 'required'> & { required?: true };

export interface StarterSection extends FormSection {
  fields: StarterField[];
}

export interface StarterForm {
  name: string;
  description: string;
  isDefault?: true;
  sections: StarterSection[];
}

const VITAL_LABELS = {
  spo2: 'Oxygen saturation',
  bp: 'Blood pressure',
  hr: 'Pulse',
  resp: 'Respirations',
  temp: 'Temperature',
  glucose: 'Blood glucose',
  weight: 'Weight',
} satisfies Record<VitalType, string>;

/** Never required: a device can fail and a patient can refuse, and the note must still reach a clinician. */
export function buildVitalField(vitalType: VitalType): StarterField {
  return { key: vitalType, label: VITAL_LABELS[vitalType], type: 'vitals', vitalType };
}

export function buildYesRule(fieldKey: string): BranchingRule {
  return { fieldKey, op: 'eq', value: true };
}

export const PAIN_SCORE_FIELD: StarterField = {
  key: 'painScore',
  label: 'Pain, 0 to 10',
  helpText: 'If the patient cannot give a number, leave this empty and describe what you see.',
  type: 'number',
  min: 0,
  max: 10,
};

export const ALERTNESS_FIELD: StarterField = {
  key: 'alertness',
  label: 'Alertness, compared with usual',
  type: 'choice',
  required: true,
  options: ['As usual', 'More confused', 'More drowsy', 'Hard to wake', 'Unresponsive'],
};

export const NOTIFIED_FIELD: StarterField = {
  key: 'notified',
  label: 'Who has been told?',
  type: 'multi',
  options: ['Charge nurse', 'Primary clinician', 'Family or representative', 'Hospice'],
};

export const OTHER_DETAILS_FIELD: StarterField = {
  key: 'otherDetails',
  label: 'Anything else the clinician should know',
  type: 'text',
  isMultiline: true,
};
