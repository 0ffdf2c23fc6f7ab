import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { ApiError } from '@/lib/api/ApiError';
import { invalidatePatient } from '@/lib/api/queryClient';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { getPendingItems } from '@/lib/outbox/countItems';
import type { Outbox } from '@/lib/outbox/types';
import { reportError } from '@/lib/reportError';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { getEncounterKey } from '../queries';

/** Rejects unless the draft and the patient's readings are on the server: a signed note takes no late reading. */
async function uploadPendingWrites(editor: DraftEditor, outbox: Outbox, patientId: string): Promise<void> {
  await editor.flush();
  await outbox.flush();
  const snapshot = outbox.getSnapshot();
  if (getPendingItems(snapshot).some(({ patient }) => patient.id === patientId)) {
    throw new ApiError(snapshot.failureCode ?? 'network_error', null);
  }
}

function cacheEncounter(queryClient: QueryClient, encounter: Encounter, template: FormTemplate): void {
  queryClient.setQueryData(getEncounterKey(encounter.id), { encounter, template });
}

/**
 * Keeps a failed mutation pending until the note has been fetched again. If only the response was lost,
 * the screen then shows the signed note and never the failure.
 */
function refetchEncounter(queryClient: QueryClient, encounterId: string): Promise<void> {
  return queryClient.refetchQueries({ queryKey: getEncounterKey(encounterId), exact: true });
}

export function useSignNote(editor: DraftEditor, { encounterId, patient, template }: DraftTarget) {
  const { api, outbox } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    /** The caller builds `body`, so that it names the revision on screen and not one that arrives during the upload. */
    async mutationFn(body: ReturnType<DraftEditor['getSignRequest']>) {
      await uploadPendingWrites(editor, outbox, patient.id);
      return api.post('/encounters/{id}/sign', { path: { id: encounterId }, body });
    },
    onSuccess(encounter) {
      playHaptic('success');
      editor.removeDraft().catch((error: unknown) => reportError('removeNoteDraft', error));
      cacheEncounter(queryClient, encounter, template);
      invalidatePatient(queryClient, patient.id);
    },
    onError: () => refetchEncounter(queryClient, encounterId),
  });
}

/** A retry needs no stable ID: the server takes one amendment of `previous`, and refuses any other. */
export function useAmendNote(editor: DraftEditor, previous: Encounter, template: FormTemplate) {
  const { api, outbox } = useSession();
  const { cryptography } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { answers, assessment, plan } = editor.getSignRequest();
      const body = {
        id: cryptography.createUuid(),
        reason: editor.getContent().amendmentReason,
        answers,
        assessment,
        plan,
      };
      await uploadPendingWrites(editor, outbox, previous.patientId);
      return api.post('/encounters/{id}/amend', { path: { id: previous.id }, body });
    },
    onSuccess(amendment) {
      playHaptic('success');
      cacheEncounter(queryClient, amendment, template);
      cacheEncounter(queryClient, { ...previous, nextVersionId: amendment.id }, template);
      invalidatePatient(queryClient, previous.patientId);
    },
    onError: () => refetchEncounter(queryClient, previous.id),
  });
}
