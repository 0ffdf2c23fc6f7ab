import moment from 'moment';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { BORDER_WIDTH, radii } from '@/constants/layout';
import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  title,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const colors = useColors();
  const format = INPUT_FORMATS[mode];
  const [text, setText] = useState(moment(value).format(format));
  const selectedTime = moment(text, format, true);
  const isValid = selectedTime.isValid() && !(maximumDate && selectedTime.isAfter(maximumDate));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={maximumDate && moment(maximumDate).format(format)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 14,
          border: `${BORDER_WIDTH}px solid ${colors.border}`,
          borderRadius: radii.input,
          color: colors.text,
          font: `16px ${fontFamilies.medium}`,
        }}
      />
      <Button
        label={translate('common.done')}
        isDisabled={!isValid}
        onPress={() => onConfirm(selectedTime.toDate())}
      />
    </Sheet>
  );
}
