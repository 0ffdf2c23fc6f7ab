import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useIsLocked } from '@/context/LockContext';
import { translate } from '@/lib/i18n';

import { IdentityCheck } from './IdentityCheck';
import { NewPinPad } from './NewPinPad';
import { useActiveAccount } from './useActiveAccount';

/** Sets or changes the PIN. The user proves who they are first, since the device may have been left unlocked. */
export function PinSetupScreen({ navigation }: ScreenProps<'PinSetup'>) {
  const account = useActiveAccount();
  const isLocked = useIsLocked();
  const [hadPin] = useState(account.pinVerifier !== null);
  const [step, setStep] = useState<'verify' | 'choose' | 'saved'>('verify');
  if (isLocked && step === 'choose') setStep('verify');
  const header = <ScreenHeader title={translate(hadPin ? 'lock.pin.change' : 'lock.pin.set')} />;

  if (step === 'saved') {
    return (
      <Screen
        header={header}
        footer={<Button label={translate('common.done')} onPress={() => navigation.goBack()} />}
      >
        <StateCard
          icon="check"
          title={translate('lock.pin.savedTitle')}
          message={translate('lock.pin.savedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.column}>
        <View style={styles.icon}>
          <IconTile icon={step === 'verify' ? 'lock' : 'shield'} size={56} isRound />
        </View>
        {step === 'verify' ? (
          <IdentityCheck account={account} purpose="change" onVerified={() => setStep('choose')} />
        ) : (
          <NewPinPad onSaved={() => setStep('saved')} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 16, paddingTop: 16 },
  icon: { alignItems: 'center' },
});
