import moment from 'moment';
import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A test types `1941-03-04` or `19:00` into "Picker value", then presses "Confirm picker" or "Cancel picker". */
export function FakeDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [text, setText] = useState(moment(value).format(INPUT_FORMATS[mode]));
  return (
    <View>
      <TextInput accessibilityLabel="Picker value" value={text} onChangeText={setText} />
      <Button title="Confirm picker" onPress={() => onConfirm(moment(text, INPUT_FORMATS[mode]).toDate())} />
      <Button title="Cancel picker" onPress={onCancel} />
    </View>
  );
}
