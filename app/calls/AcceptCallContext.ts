import { createContext, use } from 'react';

interface AcceptCall {
  /** Opens the visit room, or explains why the call could not be taken. */
  acceptCall: (callRequestId: string) => void;
  pendingRequestId: string | null;
}

/** Provided above the screens, because the card that lost a race is gone by the time the refusal arrives. */
export const AcceptCallContext = createContext<AcceptCall | null>(null);

export function useAcceptCall(): AcceptCall {
  const value = use(AcceptCallContext);
  if (!value) throw new Error('useAcceptCall was called outside CallAlertHost');
  return value;
}
