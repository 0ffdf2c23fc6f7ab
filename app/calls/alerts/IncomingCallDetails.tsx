import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { CallAlert } from '@/lib/calls/callAlerts';
import { formatFacility } from '@/lib/calls/describeCallStatus';
import { formatUserName, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import {
  formatAgeAndSex,
  formatBirthDate,
  formatFullName,
  formatLocation,
} from '@/lib/patients/formatPatient';

import { ElapsedTime } from '../ElapsedTime';
import { UrgencyTag } from '../UrgencyTag';
import { IncomingVitals } from './IncomingVitals';

// Below this height the avatar would push the vitals out of view.
const MIN_AVATAR_WINDOW_HEIGHT = 740;

/** Headed by the patient for a clinician, and by the person on the other end for everyone else. */
export function IncomingCallDetails({ alert: { kind, callRequest } }: { alert: CallAlert }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { patient, requester, acceptedByUser, direction, urgency, reason, createdAt, latestVitals } =
    callRequest;
  const caller = (kind === 'join' && acceptedByUser) || requester;
  const headingPatient = kind === 'offer' && direction === 'site_to_clinician' ? patient : null;
  const location = joinDetails(formatFacility(callRequest), patient && formatLocation(patient));

  return (
    <>
      <View style={styles.identity}>
        <UrgencyTag urgency={urgency} detail={translate('calls.incoming.videoVisit')} />
        {height >= MIN_AVATAR_WINDOW_HEIGHT && (
          <View style={[styles.halo, styles.outerHalo]}>
            <View style={styles.halo}>
              <Avatar name={headingPatient ? formatFullName(headingPatient) : caller.name} size={88} />
            </View>
          </View>
        )}
        <Text role="heading" variant="title" color="onCall" isCentered>
          {headingPatient ? formatFullName(headingPatient) : formatUserName(caller)}
        </Text>
        {headingPatient ? (
          <Text color="onCallSecondary" isCentered>
            {joinDetails(formatAgeAndSex(headingPatient), formatBirthDate(headingPatient))}
            {'\n'}
            {location}
          </Text>
        ) : (
          <Text color="onCallSecondary" isCentered>
            {translate(kind === 'join' ? 'calls.incoming.isReady' : 'calls.incoming.isCalling', {
              facilityName: callRequest.facility.name,
            })}
          </Text>
        )}
      </View>

      <View style={styles.card}>
        <Text variant="subheading" color="onCall">
          {reason}
        </Text>
        {headingPatient && (
          <Text variant="caption" color="onCallSecondary" isTabular>
            {joinDetails(
              translate('calls.from', { name: formatUserName(requester) }),
              translate('calls.waiting'),
            )}{' '}
            <ElapsedTime since={createdAt} />
          </Text>
        )}
        {patient && !headingPatient && (
          <Text variant="label" color="onCallSecondary">
            {joinDetails(formatFullName(patient), formatBirthDate(patient), formatLocation(patient))}
          </Text>
        )}
        {patient && <PatientAlerts patient={patient} isOnDarkBackground />}
      </View>

      {patient && (
        <View style={styles.card}>
          <IncomingVitals readings={latestVitals} />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: { alignItems: 'center', gap: 4, marginBottom: 4 },
  halo: { padding: 9, borderRadius: radii.round, backgroundColor: colors.callCard },
  outerHalo: { marginTop: 8, marginBottom: 2 },
  card: { gap: 8, padding: 16, borderRadius: radii.card, backgroundColor: colors.callCard },
}));
