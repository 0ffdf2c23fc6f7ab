import { queryOptions, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllPages, getPagingOptions } from '@/lib/api/paging';
import { invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import { playHaptic } from '@/lib/haptics';
import { useAppDispatch } from '@/store';
import { removeNoteDraft } from '@/store/noteDraftsSlice';

export function getEncounterKey(encounterId: string) {
  return [...queryKeys.encounters, encounterId];
}

export function getPublishedTemplatesOptions(api: ApiClient) {
  return queryOptions({
    queryKey: [...queryKeys.templates, 'published'],
    queryFn: () => fetchAllPages((query) => api.get('/templates', { query })),
  });
}

/** One version of a template. It is fetched once, because a version that was published never changes. */
export function getTemplateOptions(api: ApiClient, templateId: string) {
  return queryOptions({
    queryKey: [...queryKeys.templates, 'version', templateId],
    staleTime: 'static',
    queryFn({ client }) {
      // The published versions are cached ahead of need, so a form opens offline.
      const publishedTemplates = client.getQueryData(getPublishedTemplatesOptions(api).queryKey);
      const cachedTemplate = publishedTemplates?.find(({ id }) => id === templateId);
      return cachedTemplate ?? api.get('/templates/{id}', { path: { id: templateId } });
    },
  });
}

export function getEncounterOptions(api: ApiClient, encounterId: string) {
  return queryOptions({
    queryKey: getEncounterKey(encounterId),
    async queryFn({ client }) {
      const encounter = await api.get('/encounters/{id}', { path: { id: encounterId } });
      const template = await client.ensureQueryData(getTemplateOptions(api, encounter.templateId));
      return { encounter, template };
    },
  });
}

export function getOwnDraftsOptions(api: ApiClient) {
  return queryOptions({
    queryKey: [...queryKeys.encounters, 'ownDrafts'],
    queryFn: () =>
      fetchAllPages((query) => api.get('/encounters', { query: { ...query, ownDrafts: 'true' } })),
  });
}

export function usePublishedTemplates() {
  return useQuery(getPublishedTemplatesOptions(useSession().api));
}

export function useTemplate(templateId: string) {
  return useQuery(getTemplateOptions(useSession().api, templateId));
}

/** An encounter with the template that labels its answers. */
export function useEncounter(encounterId: string) {
  return useQuery(getEncounterOptions(useSession().api, encounterId));
}

/** The template of a new encounter. */
export function useDefaultTemplate() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.templates, 'default'],
    async queryFn() {
      const { items } = await api.get('/templates');
      const template = items.find(({ status }) => status === 'published');
      if (!template) throw new Error('GET /templates returned no template with status=published');
      return template;
    },
  });
}

export function usePatientEncounters(patientId: string, isEnabled: boolean) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.patient(patientId), 'encounters'],
    enabled: isEnabled,
    ...getPagingOptions((cursor) => api.get('/encounters', { query: { patientId, cursor } })),
  });
}

export function useEncountersToSign() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.encounters, 'awaitingSignature'],
    queryFn: () =>
      fetchAllPages((query) => api.get('/encounters', { query: { ...query, awaitingSignature: 'true' } })),
  });
}

/** The note that a form writes to. */
export interface NoteTarget {
  encounterId: string;
  patientId: string;
  templateId: string;
  /** The revision on screen, or null if the encounter is yet to be created. */
  revision: number | null;
}

export interface NoteSubmission {
  target: NoteTarget;
  action: 'submit' | 'sign';
  values: Record<string, string>;
}

/** Submits or signs a note. A new one is created only now, so that an abandoned form leaves nothing on the chart. */
export function useSendNote() {
  const { api } = useSession();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  function createEncounter({ encounterId: id, patientId, templateId }: NoteTarget) {
    return api.post('/encounters', { body: { id, patientId, templateId } });
  }

  return useMutation({
    async mutationFn({ target, action, values }: NoteSubmission) {
      const path = { id: target.encounterId };
      const revision = target.revision ?? (await createEncounter(target)).revision;
      if (action === 'submit') {
        return api.post('/encounters/{id}/submit', { path, body: { revision, answers: values } });
      }
      const { assessment = '', plan = '' } = values;
      return api.post('/encounters/{id}/sign', { path, body: { revision, assessment, plan } });
    },
    onSuccess(encounter) {
      playHaptic('success');
      dispatch(removeNoteDraft(encounter.id));
      queryClient.setQueryData(
        getEncounterKey(encounter.id),
        (cached?: object) => cached && { ...cached, encounter },
      );
    },
    onSettled: (_encounter, _error, { target }) => invalidatePatient(queryClient, target.patientId),
  });
}
