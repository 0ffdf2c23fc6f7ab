import { useFormState } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { translate } from '@/lib/i18n';
import type { PatientFormValues } from '@/lib/patients/patientForm';

import { usePatientFormContext } from './usePatientForm';

/** Names the invalid fields beside Save, because they can be scrolled out of view. */
export function ErrorSummary() {
  const { control } = usePatientFormContext();
  const { errors } = useFormState({ control });
  const names = Object.keys(errors) as (keyof PatientFormValues)[];
  if (names.length === 0) return null;

  const labels = names.map((name) =>
    translate(`patients.fields.${name === 'allergyStatus' ? 'allergies' : name}`),
  );
  const title = translate('patients.form.errors.summary', { fields: labels.join(', ').toLowerCase() });
  return <Banner tone="critical" icon="alert-circle" title={title} />;
}
