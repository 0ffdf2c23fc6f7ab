import { StyleSheet, View } from 'react-native';

import { EMERGENCY_NUMBER } from '@/lib/calls/callStage';

import { DialButton } from './DialButton';

/** What is left when Tendline cannot reach a clinician: the fallback number, if there is one, and 911. */
export function FallbackNumbers({ phoneNumber }: { phoneNumber: string | null }) {
  return (
    <View style={styles.row}>
      {phoneNumber && (
        <View style={styles.column}>
          <DialButton variant="secondary" phoneNumber={phoneNumber} isCompact />
        </View>
      )}
      <View style={styles.column}>
        <DialButton variant="critical" phoneNumber={EMERGENCY_NUMBER} isCompact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1, maxWidth: '100%', gap: 8 },
});
