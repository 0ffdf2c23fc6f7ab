import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useLockControls } from '@/app/lock/LockControlsContext';
import { useActiveAccount } from '@/app/lock/useActiveAccount';
import { useBiometrics } from '@/app/lock/useBiometrics';
import { SyncRow } from '@/app/sync/SyncRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { GroupLabel } from '@/components/GroupLabel';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useAuthentication } from '@/context/AuthenticationContext';
import { useSession } from '@/context/SessionContext';
import { translate } from '@/lib/i18n';

export function DeviceSection() {
  const navigation = useNavigation();
  const { idleLock } = useSession();
  const { openAccountList } = useLockControls();
  const { registry } = useAuthentication().deviceAccounts;
  const account = useActiveAccount();
  const biometrics = useBiometrics(account);
  const { userId, pinVerifier, isBiometricsEnabled } = account;

  const toggleBiometrics = useMutation({
    async mutationFn() {
      if (!isBiometricsEnabled && !(await biometrics?.authenticate())) return;
      await registry.updateAccountOrRollBack(userId, { isBiometricsEnabled: !isBiometricsEnabled });
    },
  });

  return (
    <>
      <GroupLabel title={translate('lock.deviceSection')} />
      <ListCard>
        <SyncRow />
        <ListRow
          leading={<IconTile icon="lock" />}
          title={translate('lock.lockNow')}
          subtitle={translate('lock.lockNowDetail')}
          onPress={idleLock.lock}
        />
        <ListRow
          leading={<IconTile icon="users" />}
          title={translate('lock.switchUser')}
          subtitle={translate('lock.switchUserDetail')}
          onPress={openAccountList}
        />
        <ListRow
          leading={<IconTile icon="shield" />}
          title={translate(pinVerifier ? 'lock.pin.change' : 'lock.pin.set')}
          subtitle={translate(pinVerifier ? 'lock.pin.changeDetail' : 'lock.pin.setDetail')}
          onPress={() => navigation.navigate('PinSetup')}
        />
        {biometrics && (
          <ListRow
            role="switch"
            aria-checked={isBiometricsEnabled}
            leading={<IconTile icon="unlock" />}
            title={biometrics.label}
            subtitle={translate('lock.biometrics.warning')}
            trailing={
              <View aria-hidden style={styles.switch}>
                <Switch value={isBiometricsEnabled} />
              </View>
            }
            onPress={toggleBiometrics.mutate}
          />
        )}
      </ListCard>
      <ErrorBanner error={toggleBiometrics.error} />
    </>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control.
  switch: { pointerEvents: 'none' },
});
