import { UNIT_SYSTEMS } from '@tendline/clinical-rules';
import Constants from 'expo-constants';
import { useState } from 'react';

import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { GroupLabel } from '@/components/GroupLabel';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';

import { DeviceSection } from './DeviceSection';
import { ProfileCard } from './ProfileCard';
import { useUpdateUnitSystem } from './queries';
import { SignOutDialog } from './SignOutDialog';
import { SupportSection } from './SupportSection';

export function SettingsScreen() {
  const { unitSystem } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const updateUnitSystem = useUpdateUnitSystem();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<TabHeader title={translate('common.tabs.Settings')} />}>
      <ReadOnlyBanner />
      <ProfileCard />
      <DeviceSection />
      <GroupLabel title={translate('settings.units')} />
      <SegmentedControl
        label={translate('settings.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: translate(`settings.unitSystems.${value}`) }))}
        value={updateUnitSystem.isPending ? updateUnitSystem.variables : unitSystem}
        isDisabled={isReadOnly}
        onChange={updateUnitSystem.mutate}
      />
      <ErrorBanner error={updateUnitSystem.error} />
      <SupportSection />
      <Button
        variant="secondary"
        icon="log-out"
        label={translate('settings.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <Text variant="caption" isCentered>
        {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
