import { useNavigation } from '@react-navigation/native';

import { useEncounter } from '@/app/encounters/queries';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatSignatureStatus } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';

/** Says whether the visit's note is signed, so that the bedside sees when there is a plan to read. */
export function NoteRow({ encounterId }: { encounterId: string }) {
  const navigation = useNavigation();
  const encounter = useEncounter(encounterId).data?.encounter;
  const isUnsigned = encounter?.signedAt === null;
  return (
    <ListRow
      title={translate('calls.actions.openNote')}
      subtitle={encounter ? formatSignatureStatus(encounter) : translate('calls.status.noteHint')}
      leading={<IconTile icon={isUnsigned ? 'clock' : 'file-text'} tone={isUnsigned ? 'info' : 'primary'} />}
      onPress={() => navigation.navigate('Encounter', { encounterId })}
    />
  );
}
