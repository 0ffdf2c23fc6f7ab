import type { UnitSystem, VitalFlag } from '@tendline/clinical-rules';
import { memo } from 'react';

import { UploadLabel } from '@/app/vitals/UploadLabel';
import { useAlertReading } from '@/app/vitals/useLocalReadings';
import { Avatar } from '@/components/Avatar';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PatientListItem } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import {
  formatAgeAndSex,
  formatFullName,
  formatListName,
  formatLocation,
  formatMrn,
} from '@/lib/patients/formatPatient';
import { describeUploadStatus } from '@/lib/vitals/describeReading';
import {
  FLAG_TONES,
  formatLabelledVital,
  formatVitalValue,
  formatVitalWithUnit,
} from '@/lib/vitals/formatVital';

const FLAG_ICONS: Record<VitalFlag, IconName> = {
  normal: 'check',
  low: 'arrow-down',
  high: 'arrow-up',
  critical: 'alert-triangle',
};

interface PatientRowProps {
  patient: PatientListItem;
  /** The `dataUpdatedAt` of the list that holds `patient`. */
  receivedAtMs: number;
  onSelect: (patientId: string) => void;
  isSelected?: boolean;
  /** Gives the chevron's width to the details. */
  isNarrow?: boolean;
}

/** "SpO₂ 82", or "101.1 °F" where the unit already names the type. */
function formatAlertReading(reading: NonNullable<PatientListItem['alertReading']>, unitSystem: UnitSystem) {
  if (reading.type === 'temp') return formatVitalWithUnit(reading, unitSystem);
  return `${translate(`clinical.vitalAbbreviations.${reading.type}`)} ${formatVitalValue(reading, unitSystem)}`;
}

/** Memoized, because its list renders with each typed character and each refetch. */
export const PatientRow = memo(function PatientRow({
  patient,
  receivedAtMs,
  onSelect,
  isSelected,
  isNarrow,
}: PatientRowProps) {
  const { unitSystem } = useCurrentUser();
  const alertReading = useAlertReading(patient, receivedAtMs);
  const { status } = patient;
  const name = formatListName(patient);
  const details = joinDetails(formatAgeAndSex(patient), formatLocation(patient), formatMrn(patient));
  const statusLabel = status !== 'active' && translate(`patients.statuses.${status}`);
  const alertDescription =
    alertReading &&
    joinDetails(
      `${translate(`clinical.flags.${alertReading.flag}`)} ${formatLabelledVital(alertReading, unitSystem)}`,
      describeUploadStatus(alertReading),
    );

  const alertTag = alertReading && (
    <Row gap={6} isWrapping>
      <Tag
        tone={FLAG_TONES[alertReading.flag]}
        icon={FLAG_ICONS[alertReading.flag]}
        label={formatAlertReading(alertReading, unitSystem)}
      />
      <UploadLabel reading={alertReading} />
    </Row>
  );
  const tag = statusLabel ? <Tag label={statusLabel} /> : alertTag;

  return (
    <ListRow
      aria-label={joinDetails(name, details, statusLabel || alertDescription)}
      aria-selected={isSelected}
      leading={<Avatar name={formatFullName(patient)} />}
      title={name}
      titleTag={tag}
      subtitle={details}
      trailing={tag || isNarrow ? false : undefined}
      isSelected={isSelected}
      onPress={() => onSelect(patient.id)}
    />
  );
});
