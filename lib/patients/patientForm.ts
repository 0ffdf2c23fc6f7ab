import {
  ALLERGY_STATUSES,
  CODE_STATUSES,
  INPUT_LIMITS,
  isValidBirthDate,
  SEXES,
} from '@tendline/clinical-rules';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import type { Patient } from '@/lib/api/types';
import { formatDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import type { patients } from '@/lib/i18n/en';

function getError(name: keyof typeof patients.form.errors): string {
  return translate(`patients.form.errors.${name}`);
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, translate('patients.form.errors.tooLong', { count: maxLength }));
}

const nameSchema = createTextSchema(INPUT_LIMITS.nameLength);
const itemSchema = createTextSchema(INPUT_LIMITS.listItemLength);

// `useFieldArray` needs each row to be an object.
const textRowsSchema = z
  .array(z.object({ text: itemSchema }))
  .transform((rows) => rows.map(({ text }) => text).filter(Boolean));

const medicationRowSchema = z
  .object({
    name: itemSchema,
    dose: itemSchema,
    /** The drug code and the name that it was saved with. It does not apply to another name. */
    product: z.object({ name: z.string(), ndc: z.string() }).nullable(),
  })
  .refine(({ name, dose }) => name || !dose, { path: ['name'], error: getError('medicationName') })
  .transform(({ name, dose, product }) => ({ name, dose, ndc: product?.name === name ? product.ndc : null }));

const representativeSchema = z
  .object({ name: nameSchema, relationship: itemSchema, phone: itemSchema })
  .refine(({ name, relationship, phone }) => name || !(relationship || phone), {
    path: ['name'],
    error: getError('representativeName'),
  })
  .transform((representative) => (representative.name ? representative : null));

/** Turns the form's values into the API's fields. Only a row that is entirely blank is dropped. */
export const patientFormSchema = z
  .object({
    givenName: nameSchema.min(1, getError('givenName')),
    familyName: nameSchema.min(1, getError('familyName')),
    birthDate: z
      .string()
      .min(1, getError('birthDate'))
      .refine((date) => isValidBirthDate(date, formatDateOnly(Date.now())), getError('birthDateRange')),
    sex: z
      .enum(SEXES)
      .nullable()
      .pipe(z.enum(SEXES, getError('sex'))),
    mrn: createTextSchema(INPUT_LIMITS.mrnLength).min(1, getError('mrn')),
    facilityId: z.string().min(1, getError('facilityId')),
    unit: z.string().nullable(),
    room: createTextSchema(INPUT_LIMITS.roomLength).transform((room) => room || null),
    allergyStatus: z.enum(ALLERGY_STATUSES),
    allergies: textRowsSchema,
    codeStatus: z.enum(CODE_STATUSES).nullable(),
    precautions: textRowsSchema,
    medications: z.array(medicationRowSchema).transform((rows) => rows.filter(({ name }) => name)),
    problems: textRowsSchema,
    representative: representativeSchema,
  })
  .refine(({ allergyStatus, allergies }) => allergyStatus !== 'recorded' || allergies.length > 0, {
    path: ['allergyStatus'],
    error: getError('allergiesMissing'),
  })
  .refine(({ allergyStatus, allergies }) => allergyStatus === 'recorded' || allergies.length === 0, {
    path: ['allergyStatus'],
    error: getError('allergiesListed'),
  });

export type PatientFormValues = z.input<typeof patientFormSchema>;
export type PatientFields = z.output<typeof patientFormSchema>;

export const EMPTY_FORM_VALUES: PatientFormValues = {
  givenName: '',
  familyName: '',
  birthDate: '',
  sex: null,
  mrn: '',
  facilityId: '',
  unit: null,
  room: '',
  allergyStatus: 'not_recorded',
  allergies: [],
  codeStatus: null,
  precautions: [],
  medications: [],
  problems: [],
  representative: { name: '', relationship: '', phone: '' },
};

export function getFormValues(patient: PatientFields): PatientFormValues {
  const getRows = (texts: string[]) => texts.map((text) => ({ text }));
  return {
    givenName: patient.givenName,
    familyName: patient.familyName,
    birthDate: patient.birthDate,
    sex: patient.sex,
    mrn: patient.mrn,
    facilityId: patient.facilityId,
    unit: patient.unit,
    room: patient.room ?? '',
    allergyStatus: patient.allergyStatus,
    allergies: getRows(patient.allergies),
    codeStatus: patient.codeStatus,
    precautions: getRows(patient.precautions),
    medications: patient.medications.map(({ name, dose, ndc }) => ({
      name,
      dose,
      product: ndc ? { name, ndc } : null,
    })),
    problems: getRows(patient.problems),
    representative: patient.representative ?? EMPTY_FORM_VALUES.representative,
  };
}

export function getChangedFields(patient: Patient, fields: PatientFields): Partial<PatientFields> {
  return pickBy(fields, (value, name) => !isEqual(value, patient[name as keyof PatientFields]));
}

export function matchesFields(patient: Patient, fields: PatientFields): boolean {
  return isEmpty(getChangedFields(patient, fields));
}
