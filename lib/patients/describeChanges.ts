import type { Facility } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDate } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import type { patients } from '@/lib/i18n/en';

import { mergeEdits, type ConcurrentEdits } from './mergeEdits';
import type { PatientFormValues } from './patientForm';

type FieldName = keyof typeof patients.fields;

export interface FieldChange {
  label: string;
  baseText: string;
  remoteText: string;
  /** What saving again would store, when that is not `remoteText`. */
  mergedText: string | null;
}

function formatRows(rows: { text: string }[]): string {
  return joinDetails(...rows.map(({ text }) => text.trim()));
}

function formatFields(values: PatientFormValues, facilities: Facility[]): Record<FieldName, string> {
  const { sex, codeStatus, representative } = values;
  const facility = facilities.find(({ id }) => id === values.facilityId);
  return {
    givenName: values.givenName,
    familyName: values.familyName,
    birthDate: formatDate(values.birthDate),
    sex: sex ? translate(`clinical.sexes.${sex}`) : '',
    mrn: values.mrn,
    facilityId: facility?.name ?? translate('patients.otherFacility'),
    unit: values.unit ?? '',
    room: values.room,
    allergies:
      values.allergyStatus === 'none_known'
        ? translate('clinical.noKnownAllergies')
        : formatRows(values.allergies),
    codeStatus: codeStatus ? translate(`clinical.codeStatuses.${codeStatus}`) : '',
    precautions: formatRows(values.precautions),
    medications: formatRows(values.medications.map(({ name, dose }) => ({ text: `${name} ${dose}` }))),
    problems: formatRows(values.problems),
    representative: joinDetails(representative.name, representative.relationship, representative.phone),
  };
}

/** The fields that the other user changed, in the form's order and the user's words. */
export function describeChanges(edits: ConcurrentEdits, facilities: Facility[]): FieldChange[] {
  const base = formatFields(edits.base, facilities);
  const remote = formatFields(edits.remote, facilities);
  const merged = formatFields(mergeEdits(edits), facilities);
  const notRecorded = translate('patients.notRecorded');

  return (Object.keys(base) as FieldName[])
    .filter((name) => remote[name] !== base[name])
    .map((name) => ({
      label: translate(`patients.fields.${name}`),
      baseText: base[name] || notRecorded,
      remoteText: remote[name] || notRecorded,
      mergedText: merged[name] === remote[name] ? null : merged[name] || notRecorded,
    }));
}
