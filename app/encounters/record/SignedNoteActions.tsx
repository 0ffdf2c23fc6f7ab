import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { Encounter } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { useAmendmentDraft } from '../amend/useAmendmentDraft';
import { useSharePdf } from './queries';

function ShareFailure({ error }: { error: Error }) {
  if (hasErrorCode(error, 'network_error')) {
    return <Banner tone="warning" icon="wifi-off" title={translate('encounters.record.shareOffline')} />;
  }
  const title =
    error instanceof ApiError ? getErrorMessage(error) : translate('encounters.record.shareFailed');
  return <Banner tone="critical" icon="alert-circle" title={title} />;
}

/** The footer of a note's current, signed version. */
export function SignedNoteActions({ encounter }: { encounter: Encounter }) {
  const navigation = useNavigation();
  const isClinician = useCurrentUser().role === 'clinician';
  const isSuspended = useIsReadOnly();
  const hasUnsignedAmendment = useAmendmentDraft(encounter) === 'unsigned';
  const { sharePdf, isPending, error } = useSharePdf(encounter);
  return (
    <>
      {error && <ShareFailure error={error} />}
      {hasUnsignedAmendment && (
        <Banner tone="info" icon="edit-3" title={translate('encounters.amend.unsigned')} />
      )}
      <Row gap={12} isWrapping>
        {isClinician && (
          <Button
            isCompact
            variant="secondary"
            icon="edit-3"
            label={translate(hasUnsignedAmendment ? 'encounters.amend.resume' : 'encounters.amend.open')}
            isDisabled={isSuspended}
            onPress={() => navigation.navigate('AmendEncounter', { encounterId: encounter.id })}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="share"
          label={translate('encounters.record.sharePdf')}
          isLoading={isPending}
          onPress={sharePdf}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
