import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllPages, getPagingOptions } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';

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

export function useOwnDrafts() {
  return useQuery(getOwnDraftsOptions(useSession().api));
}

export function usePatientEncounters(patientId: string, isEnabled: boolean) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.patient(patientId), 'encounters'],
    enabled: isEnabled,
    ...getPagingOptions((cursor) => api.get('/encounters', { query: { patientId, cursor } })),
  });
}
