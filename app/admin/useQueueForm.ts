import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFacilities } from '@/app/organization/queries';
import { ApiError, isTransientError } from '@/lib/api/ApiError';
import type { CallQueue } from '@/lib/api/types';
import { getRejectedFields } from '@/lib/queues/fieldErrors';
import { getChangedSections, mergeEdits, type QueueSection } from '@/lib/queues/mergeEdits';
import { getFormValues, queueFormSchema, type QueueFormValues } from '@/lib/queues/queueForm';
import { DEFAULT_TIMEZONE } from '@/lib/queues/timezones';

import { useSaveQueue, type SaveQueueResult } from './queries';

export type SaveState =
  | { status: 'idle' | 'saving' | 'saved' | 'invalid' }
  | { status: 'conflict'; changedSections: QueueSection[] }
  | { status: 'failed'; error: Error };

/** `queue` is undefined until a queue with `queueId` exists. */
export function useQueueForm(queueId: string, queue: CallQueue | undefined) {
  const defaultTimezone = useFacilities().data?.[0]?.timezone ?? DEFAULT_TIMEZONE;
  const { mutate: saveQueue } = useSaveQueue(queueId);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  // The server may have stored a failed save, whose response was lost.
  const [failedValues, setFailedValues] = useState<QueueFormValues | null>(null);
  const form = useForm({
    resolver: zodResolver(queueFormSchema),
    defaultValues: getFormValues(queue, defaultTimezone),
  });
  const { isDirty, defaultValues: originalValues = {} } = form.formState;

  // The editor can open on a cached queue that the next fetch replaces.
  const loadNewerRevision = useEffectEvent((latestQueue: CallQueue) => {
    const isNewer = latestQueue.revision > (form.getValues('revision') ?? 0);
    if (isNewer && !isDirty) form.reset(getFormValues(latestQueue, defaultTimezone));
  });
  useEffect(() => {
    if (queue) loadNewerRevision(queue);
  }, [queue]);

  function applyResult(result: SaveQueueResult, submittedValues: QueueFormValues) {
    const latestValues = getFormValues(result.queue, defaultTimezone);
    const isSaved = result.status === 'saved';
    // After a save, only what was typed while the request was in flight is still an edit.
    const baselines = isSaved ? [submittedValues] : [originalValues, failedValues ?? originalValues];
    const mergedValues = mergeEdits(baselines, form.getValues(), latestValues);
    setFailedValues(null);
    form.reset(latestValues);
    form.reset(mergedValues, { keepDefaultValues: true });
    setSaveState(
      isSaved
        ? { status: 'saved' }
        : { status: 'conflict', changedSections: getChangedSections(originalValues, latestValues) },
    );
  }

  function applyError(error: Error, submittedValues: QueueFormValues) {
    if (isTransientError(error)) setFailedValues(submittedValues);
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const fields = getRejectedFields(fieldErrors, submittedValues.escalation.length);
    fields.forEach(({ path, message }, index) =>
      form.setError(path, { message }, { shouldFocus: index === 0 }),
    );
    setSaveState(fields.length > 0 ? { status: 'invalid' } : { status: 'failed', error });
  }

  const submit = form.handleSubmit(
    (values) => {
      setSaveState({ status: 'saving' });
      saveQueue(values, {
        onSuccess: (result) => applyResult(result, values),
        onError: (error) => applyError(error, values),
      });
    },
    () => setSaveState({ status: 'invalid' }),
  );

  return { form, saveState, submit };
}
