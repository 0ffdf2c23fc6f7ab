import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { OwnDrafts } from '@/app/encounters/drafts/OwnDrafts';
import { LockButton } from '@/app/lock/LockButton';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { NotificationPermissionBanner } from '@/app/notifications/NotificationPermissionBanner';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { UnsentItemsBanner } from '@/app/sync/UnsentItemsBanner';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsTablet } from '@/hooks/useIsTablet';
import { translate } from '@/lib/i18n';

import { AssignedVisits } from './AssignedVisits';
import { ClinicianGreeting } from './ClinicianGreeting';
import { Columns } from './Columns';
import { ConnectionBanner } from './ConnectionBanner';
import { IncomingQueue } from './IncomingQueue';
import { OpenRequests } from './OpenRequests';
import { RecentPatients } from './RecentPatients';
import { SiteGreeting } from './SiteGreeting';

export function HomeScreen() {
  const queryClient = useQueryClient();
  const isTablet = useIsTablet();
  const isClinician = useCurrentUser().role === 'clinician';

  const header = (
    <Row>
      {!isTablet && <Logo size={32} />}
      <Text role="heading" variant={isTablet ? 'title' : 'heading'} style={styles.title}>
        {translate('common.appName')}
      </Text>
      <LockButton />
      <NotificationBell />
    </Row>
  );

  return (
    <Screen isWide header={header} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <ConnectionBanner />
      <UnsentItemsBanner />
      <ReadOnlyBanner />
      <NotificationPermissionBanner />
      {isClinician ? <ClinicianGreeting /> : <SiteGreeting />}
      <Columns
        first={
          <>
            {isClinician ? <IncomingQueue /> : <OpenRequests />}
            <OwnDrafts />
          </>
        }
        second={isClinician ? <AssignedVisits /> : <RecentPatients />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
