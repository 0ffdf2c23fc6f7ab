import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useIsCovered } from '@/context/LockContext';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';

import type { DateTimePickerProps } from '../dateTimePicker';

// The library's component resets the dialog's selection whenever a callback prop changes, so this opens it once.
function AndroidDialog({ mode, value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const [initialOptions] = useState({ mode, value, maximumDate });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelDialog(),
      onError: (error) => {
        reportError('Opening the date picker', error);
        cancelDialog();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(initialOptions.mode);
  }, [initialOptions]);

  // The dialog is a window of its own, which the lock screen does not cover.
  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) cancelDialog();
  }, [isCovered]);

  return null;
}

function IosSheet({ mode, value, maximumDate, title, onConfirm, onCancel }: DateTimePickerProps) {
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
      <SystemDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={selectedValue}
        maximumDate={maximumDate}
        textColor={colors.text}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.spinner}
      />
      <Button label={translate('common.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
