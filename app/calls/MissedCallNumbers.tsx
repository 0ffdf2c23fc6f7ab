import type { CallRequest } from '@/lib/api/types';
import { getFallbackContact } from '@/lib/calls/callStage';

import { DialButton } from './DialButton';
import { FallbackNumbers } from './FallbackNumbers';

interface MissedCallNumbersProps {
  callRequest: CallRequest;
}

/** A remote clinician gets the facility's number and no 911, which would reach their own county. */
export function MissedCallNumbers({ callRequest }: MissedCallNumbersProps) {
  const { phoneNumber } = getFallbackContact(callRequest);
  if (callRequest.direction === 'site_to_clinician') {
    return <FallbackNumbers phoneNumber={phoneNumber} />;
  }
  return phoneNumber ? <DialButton variant="secondary" phoneNumber={phoneNumber} isCompact /> : null;
}
