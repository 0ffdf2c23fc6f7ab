import type { ComponentProps } from 'react';

import { DialFailureBanner } from '@/components/DialFailureBanner';
import { Button } from '@/components/Button';
import { useDialer } from '@/hooks/useDialer';
import { formatPhoneNumber } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

interface DialButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'isCompact'>
> {
  phoneNumber: string;
  /** Also runs on a device without a telephone, whose user dials from a desk phone. */
  onDial?: () => void;
}

export function DialButton({ phoneNumber, label, onDial, ...buttonProps }: DialButtonProps) {
  const { dialNumber, failedNumber } = useDialer();
  return (
    <>
      <Button
        icon="phone"
        label={
          label ?? translate('calls.actions.callNumber', { phoneNumber: formatPhoneNumber(phoneNumber) })
        }
        onPress={() => {
          onDial?.();
          dialNumber(phoneNumber);
        }}
        {...buttonProps}
      />
      <DialFailureBanner phoneNumber={failedNumber} />
    </>
  );
}
