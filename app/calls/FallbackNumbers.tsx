import { EMERGENCY_NUMBER } from '@/lib/calls/callStage';

import { DialButton } from './DialButton';

interface FallbackNumbersProps {
  phoneNumber: string | null;
  isCompact?: boolean;
}

/** What is left when Tendline cannot reach a clinician: the fallback number, if there is one, and 911. */
export function FallbackNumbers({ phoneNumber, isCompact }: FallbackNumbersProps) {
  return (
    <>
      {phoneNumber && <DialButton variant="secondary" phoneNumber={phoneNumber} isCompact={isCompact} />}
      <DialButton variant="critical" phoneNumber={EMERGENCY_NUMBER} isCompact={isCompact} />
    </>
  );
}
