import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { callFormSchema, type CallFormValues } from '@/lib/calls/callForm';

import { useReplaceWithCallStatus } from '../useReplaceWithCallStatus';
import { useSendCallRequest } from './useSendCallRequest';

/** The form of a call in either direction. Once the request is made, its status replaces the screen. */
export function useCallForm({ reason = '', urgency = 'routine' }: Partial<CallFormValues>) {
  const replaceWithCallStatus = useReplaceWithCallStatus();
  const sender = useSendCallRequest();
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
