import { Banner } from '@/components/Banner';
import { PatientAlerts } from '@/components/PatientAlerts';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { formatSignatureStatus, getBedsideFields, getClinicianFields } from '@/lib/encounters/noteFields';
import { joinDetails } from '@/lib/format/text';
import { formatDate, formatTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { NoteReadings } from './NoteReadings';
import { NoteTextCard } from './NoteTextCard';
import { UnsentDraftNotice } from './UnsentDraftNotice';

interface NoteRecordProps {
  encounter: Encounter;
  template: FormTemplate;
}

/** A note that the user can no longer write to. Assessment and plan come first: the bedside acts on them. */
export function NoteRecord({ encounter, template }: NoteRecordProps) {
  const { signedAt, createdByName } = encounter;
  const bedsideFields = getBedsideFields(template, encounter);
  const clinicianFields = getClinicianFields(encounter);
  return (
    <>
      <PatientAlerts patient={encounter.patient} />
      <Banner
        tone={signedAt ? 'primary' : 'info'}
        icon={signedAt ? 'check-circle' : 'clock'}
        title={formatSignatureStatus(encounter)}
        detail={
          signedAt
            ? joinDetails(formatDate(signedAt), formatTime(signedAt))
            : translate('encounters.startedBy', { name: createdByName })
        }
      />
      {signedAt && <NoteTextCard entries={clinicianFields} />}
      <NoteTextCard
        entries={[{ label: translate('encounters.reason'), savedValue: encounter.reason }, ...bedsideFields]}
      />
      <NoteReadings readings={encounter.vitals} />
      <UnsentDraftNotice encounterId={encounter.id} fields={[...bedsideFields, ...clinicianFields]} />
    </>
  );
}
