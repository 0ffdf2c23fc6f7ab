import { StackActions, useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { DraftListItem } from '@/lib/drafts/draftList';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatListName } from '@/lib/patients/formatPatient';

const APPEARANCES = {
  draft: { icon: 'edit-3', tone: 'neutral' },
  pending: { icon: 'upload-cloud', tone: 'info' },
  rejected: { icon: 'alert-circle', tone: 'critical' },
} as const;

interface DraftRowProps {
  draft: DraftListItem;
  /** For a list of several patients. */
  isNamingPatient?: boolean;
  /** Opens the form in place of the current screen. */
  isReplacingScreen?: boolean;
}

export function DraftRow({ draft, isNamingPatient, isReplacingScreen }: DraftRowProps) {
  const navigation = useNavigation();
  const { encounterId, patient, templateId, templateName, updatedAt, status } = draft;
  const { icon, tone } = APPEARANCES[status];
  const time = formatDateTime(updatedAt);
  const title = isNamingPatient ? formatListName(patient) : templateName;
  const subtitle = isNamingPatient
    ? joinDetails(templateName, time)
    : translate('forms.drafts.edited', { time });
  const statusLabel = translate(`forms.drafts.statuses.${status}`);
  const params = { encounterId, patientId: patient.id, templateId };
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      titleTag={<Tag tone={tone} label={statusLabel} />}
      subtitle={subtitle}
      aria-label={joinDetails(title, statusLabel, subtitle)}
      trailing={false}
      onPress={() =>
        isReplacingScreen
          ? navigation.dispatch(StackActions.replace('EncounterForm', params))
          : navigation.navigate('EncounterForm', params)
      }
    />
  );
}
