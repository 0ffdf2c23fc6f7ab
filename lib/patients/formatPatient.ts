import { getAgeInYears } from '@tendline/clinical-rules';

import type { PatientSummary } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDate, formatDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

type PatientName = Pick<PatientSummary, 'givenName' | 'familyName'>;

/** "Alvarez, Rosa" */
export function formatListName({ givenName, familyName }: PatientName): string {
  return `${familyName}, ${givenName}`;
}

/** "Rosa Alvarez" */
export function formatFullName({ givenName, familyName }: PatientName): string {
  return `${givenName} ${familyName}`;
}

/** "85 F" */
export function formatAgeAndSex({ birthDate, sex }: PatientSummary): string {
  const age = getAgeInYears(birthDate, formatDateOnly(Date.now()));
  return `${age} ${translate(`clinical.sexAbbreviations.${sex}`)}`;
}

/** "East 214", or an empty string. */
export function formatLocation({ unit, room }: PatientSummary): string {
  return [unit, room].filter(Boolean).join(' ');
}

/** "Born Mar 4, 1941" */
export function formatBirthDate({ birthDate }: PatientSummary): string {
  return translate('clinical.born', { date: formatDate(birthDate) });
}

/** "MRN 20418" */
export function formatMrn({ mrn }: PatientSummary): string {
  return translate('clinical.mrn', { mrn });
}

/** "Alvarez, Rosa · Born Mar 4, 1941": the two identifiers that every patient screen shows. */
export function formatIdentity(patient: PatientSummary): string {
  return joinDetails(formatListName(patient), formatBirthDate(patient));
}
