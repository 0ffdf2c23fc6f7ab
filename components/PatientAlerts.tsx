import type { Tone } from '@/constants/colors';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { Row } from './Row';
import { Tag } from './Tag';

interface PatientAlertsProps {
  patient: PatientSummary;
  isOnDarkBackground?: boolean;
}

/** Code status, allergies and precautions. What is not recorded says so, and never reads as "none". */
export function PatientAlerts({ patient, isOnDarkBackground }: PatientAlertsProps) {
  return (
    <Row isWrapping gap={6}>
      <CodeStatusTag patient={patient} isOnDarkBackground={isOnDarkBackground} />
      <AllergyTag patient={patient} />
      {patient.precautions.map((precaution, index) => (
        <Tag key={index} tone="warning" label={precaution} />
      ))}
    </Row>
  );
}

export function CodeStatusTag({ patient: { codeStatus }, isOnDarkBackground }: PatientAlertsProps) {
  if (!codeStatus) return <Tag label={translate('clinical.codeStatusNotRecorded')} />;
  const tone: Tone = isOnDarkBackground || codeStatus === 'full_code' ? 'neutral' : 'inverse';
  return <Tag tone={tone} label={translate(`clinical.codeStatuses.${codeStatus}`)} />;
}

function AllergyTag({ patient: { allergies, allergyStatus } }: { patient: PatientSummary }) {
  if (allergies.length > 0) {
    const label = translate('clinical.allergies', { count: allergies.length, names: allergies.join(', ') });
    return <Tag tone="critical" icon="alert-triangle" label={label} />;
  }
  const isNoneKnown = allergyStatus === 'none_known';
  return (
    <Tag label={translate(isNoneKnown ? 'clinical.noKnownAllergies' : 'clinical.allergiesNotRecorded')} />
  );
}
