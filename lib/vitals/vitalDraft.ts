import {
  getEntryLimits,
  getPrimaryMeasure,
  getVitalPrecision,
  INPUT_LIMITS,
  parseDecimal,
  validateVitalEntry,
  type VitalEntry,
  type VitalMeasure,
  type VitalType,
  type VitalUnit,
} from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

export const OXYGEN_SUPPLIES = ['room_air', 'supplemental'] as const;

export type ValueField = 'value' | 'value2';
type DraftField = ValueField | 'oxygenFlow';

/** What has been typed for one vital type. */
export interface VitalDraft extends Record<DraftField, string> {
  oxygenSupply: (typeof OXYGEN_SUPPLIES)[number] | null;
  /** The fields that the user has left or submitted since last typing in them. */
  finishedFields: DraftField[];
}

export const EMPTY_DRAFT: VitalDraft = {
  value: '',
  value2: '',
  oxygenFlow: '',
  oxygenSupply: null,
  finishedFields: [],
};

interface DraftError {
  field: DraftField;
  message: string;
}

export interface DraftEvaluation {
  /** Null until the values can be saved. */
  entry: VitalEntry | null;
  /** Everything to save. Null until the oxygen flow is valid too. */
  content: (VitalEntry & { oxygenFlowLpm: number | null }) | null;
  /** Null also while further typing can still remove the error. */
  error: DraftError | null;
  /** Whether another digit can still turn `entry` into a different valid one. */
  isProvisional: boolean;
}

export function hasTypedValue({ value, value2 }: VitalDraft): boolean {
  return value !== '' || value2 !== '';
}

function getFieldMeasure(type: VitalType, field: ValueField): VitalMeasure {
  return field === 'value2' ? 'diastolic' : getPrimaryMeasure(type);
}

/** "Systolic" or "Temperature" */
export function getFieldName(type: VitalType, field: ValueField): string {
  if (type !== 'bp') return translate(`clinical.vitalNames.${type}`);
  return translate(field === 'value' ? 'vitals.measures.systolic' : 'vitals.measures.diastolic');
}

/** Whether `text` can be the start of a longer value within the entry limits, as "8" is of "82". */
function isValuePrefix(type: VitalType, field: ValueField, text: string, unit: VitalUnit): boolean {
  const match = /^(\d*)([.,]?)$/.exec(text.trim());
  if (!match) return false;
  const integerPart = Number(match[1]);
  const { min, max } = getEntryLimits(getFieldMeasure(type, field), unit);
  const acceptsDigit = match[2] === '' && integerPart * 10 <= max;
  const acceptsFraction = getVitalPrecision(type) > 0 && integerPart + 1 > min && integerPart < max;
  return acceptsDigit || acceptsFraction;
}

/** Whether `text` is within the entry limits, which no further digit would be. */
export function isCompleteSystolic(text: string): boolean {
  const value = parseDecimal(text);
  const { min, max } = getEntryLimits('systolic', 'mmHg');
  return value !== null && value >= min && value <= max;
}

function parseEntry(type: VitalType, draft: VitalDraft, unit: VitalUnit): VitalEntry | DraftError {
  const value = parseDecimal(draft.value);
  if (value === null) return { field: 'value', message: translate('vitals.errors.notNumber') };
  const entry = { type, value, value2: parseDecimal(draft.value2), unit };
  const error = validateVitalEntry(entry);
  if (!error) return entry;

  switch (error.reason) {
    case 'out_of_range': {
      const { field, min, max } = error;
      const name = getFieldName(type, field);
      return { field, message: translate('vitals.errors.outOfRange', { name, min, max, unit }) };
    }
    case 'diastolic_missing':
      return { field: 'value2', message: translate('vitals.errors.diastolicMissing') };
    case 'diastolic_not_below_systolic':
      return { field: 'value2', message: translate('vitals.errors.diastolicNotBelowSystolic') };
    default:
      throw new Error(`Draft of type=${type} unit=${unit} failed validation with reason=${error.reason}`);
  }
}

/** A pristine field is not reported merely because it lost the focus. */
export function finishField(draft: VitalDraft, field: DraftField): VitalDraft {
  return draft[field] === '' ? draft : { ...draft, finishedFields: [...draft.finishedFields, field] };
}

export function setFieldText(draft: VitalDraft, field: DraftField, text: string): VitalDraft {
  const nextDraft = { ...draft, [field]: text };
  const finishedFields = draft.finishedFields.filter((other) => other !== field && nextDraft[other] !== '');
  return { ...nextDraft, finishedFields };
}

export function evaluateDraft(type: VitalType, draft: VitalDraft, unit: VitalUnit): DraftEvaluation {
  const isBeingTyped = (field: DraftField) =>
    !draft.finishedFields.includes(field) &&
    (field === 'oxygenFlow'
      ? /^0?[.,]?$/.test(draft.oxygenFlow)
      : isValuePrefix(type, field, draft[field], unit));
  const getVisibleError = (error: DraftError) => (isBeingTyped(error.field) ? null : error);

  const entry = parseEntry(type, draft, unit);
  if ('message' in entry)
    return { entry: null, content: null, error: getVisibleError(entry), isProvisional: false };

  const isProvisional = isBeingTyped(type === 'bp' ? 'value2' : 'value');
  if (draft.oxygenSupply !== 'supplemental') {
    const oxygenFlowLpm = draft.oxygenSupply === 'room_air' ? 0 : null;
    return { entry, content: { ...entry, oxygenFlowLpm }, error: null, isProvisional };
  }

  const oxygenFlowLpm = parseDecimal(draft.oxygenFlow);
  const max = INPUT_LIMITS.maxOxygenFlowLpm;
  if (oxygenFlowLpm !== null && oxygenFlowLpm > 0 && oxygenFlowLpm <= max) {
    return { entry, content: { ...entry, oxygenFlowLpm }, error: null, isProvisional };
  }
  const error = getVisibleError({
    field: 'oxygenFlow',
    message: translate('vitals.errors.oxygenFlow', { max }),
  });
  return { entry, content: null, error, isProvisional };
}
