import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

interface AddRowButtonProps {
  label: string;
  rowCount: number;
  onPress: () => void;
}

export function AddRowButton({ label, rowCount, onPress }: AddRowButtonProps) {
  return (
    <Button
      isCompact
      variant="secondary"
      icon="plus"
      label={label}
      isDisabled={rowCount >= INPUT_LIMITS.listItemCount}
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

export function RemoveRowButton({ rowLabel, onPress }: { rowLabel: string; onPress: () => void }) {
  const label = translate('patients.form.removeRow', { label: rowLabel });
  return <IconButton isPlain icon="trash-2" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
});
