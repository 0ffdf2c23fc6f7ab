import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOffline } from '@/hooks/useIsOffline';
import { callFormSchema, type CallFormValues } from '@/lib/calls/callForm';

import { useReplaceWithCallStatus } from '../useReplaceWithCallStatus';
import { useSendCallRequest } from './useSendCallRequest';

/** The form of a call in either direction. Once the request is made, its status replaces the screen. */
export function useCallForm({ reason = '', urgency = 'routine' }: Partial<CallFormValues>) {
  const replaceWithCallStatus = useReplaceWithCallStatus();
  // Nobody should fill in the form first, only to learn that it cannot be sent.
  const sender = useSendCallRequest(useIsOffline() ? 'offline' : null);
  const { control, handleSubmit, formState } = useForm<CallFormValues>({
    resolver: zodResolver(callFormSchema),
    defaultValues: { reason, urgency },
  });
  const callRequestId = sender.createdRequest?.id;

  useEffect(() => {
    if (callRequestId) replaceWithCallStatus(callRequestId);
  }, [callRequestId, replaceWithCallStatus]);

  return {
    control,
    handleSubmit,
    sender,
    hasUnsavedInput: Boolean(formState.dirtyFields.reason) && !callRequestId,
  };
}
