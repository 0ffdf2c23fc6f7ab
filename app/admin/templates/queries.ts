import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { hasErrorCode, type ApiErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import { invalidateByKey } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { FormTemplate } from '@/lib/api/types';
import { getTemplateContent } from '@/lib/templates/templateContent';
import type { TemplateEdits } from '@/lib/templates/templateEdits';

/** Each means that the form has changed on the server since it was loaded. */
const CONFLICT_CODES: ApiErrorCode[] = [
  'revision_conflict',
  'id_conflict',
  'template_immutable',
  'template_draft_exists',
  'not_found',
];

function fetchFamilies(api: ApiClient) {
  return fetchAllPages((query) => api.get('/template-families', { query }));
}

function fetchVersion(api: ApiClient, id: string) {
  return api.get('/templates/{id}', { path: { id } });
}

/** Returns null for a form whose only draft was deleted. */
async function fetchLatestVersion(api: ApiClient, familyId: string): Promise<FormTemplate | null> {
  const family = (await fetchFamilies(api)).find(({ id }) => id === familyId);
  return family ? fetchVersion(api, family.latest.id) : null;
}

export function useTemplateFamilies() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.templates, 'families'],
    queryFn: () => fetchFamilies(api),
    gcTime: 0,
  });
}

/** Not cached, because a draft and the status of any version can change. */
export function useTemplateVersion(templateId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.templates, 'builder', templateId],
    queryFn: () => fetchVersion(api, templateId),
    gcTime: 0,
    refetchOnMount: 'always',
  });
}

/** Also refreshes after a failure, which may be another admin's change or a lost response. */
function useTemplateMutation<Result, Variables>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => invalidateByKey(queryClient, queryKeys.templates) });
}

/** With a conflict, nothing was saved and `template` is the newest version that the server has. */
export interface SaveDraftResult {
  status: 'saved' | 'conflict';
  template: FormTemplate;
}

async function writeDraft(api: ApiClient, { familyId, base, content }: TemplateEdits) {
  if (!base) return api.post('/templates', { body: { ...content, id: familyId } });
  if (base.status === 'draft') {
    return api.put('/templates/{id}', {
      path: { id: base.id },
      body: { ...content, revision: base.revision },
    });
  }
  const isPublished = base.status === 'published' && isEqual(getTemplateContent(base), content);
  return isPublished ? base : api.post('/templates', { body: { ...content, familyId } });
}

/** Whether writing over `latest` would lose someone else's edits. */
function hasRemoteEdits(latest: FormTemplate, { base, content, unconfirmedContents }: TemplateEdits) {
  const isDraftDeleted = base !== null && latest.version < base.version;
  const ownContents = [base && getTemplateContent(base), content, ...unconfirmedContents];
  return (
    !isDraftDeleted && !ownContents.some((ownContent) => isEqual(ownContent, getTemplateContent(latest)))
  );
}

/** If the draft was published or deleted meanwhile, this creates the next one. */
export function useSaveDraft() {
  const { api } = useSession();
  return useTemplateMutation(async (edits: TemplateEdits): Promise<SaveDraftResult> => {
    try {
      return { status: 'saved', template: await writeDraft(api, edits) };
    } catch (error) {
      if (!CONFLICT_CODES.some((code) => hasErrorCode(error, code))) throw error;
    }
    const latest = await fetchLatestVersion(api, edits.familyId);
    if (latest && hasRemoteEdits(latest, edits)) return { status: 'conflict', template: latest };
    return { status: 'saved', template: await writeDraft(api, { ...edits, base: latest }) };
  });
}

export function usePublishDraft() {
  const { api } = useSession();
  return useTemplateMutation(({ id, revision }: FormTemplate) =>
    api.post('/templates/{id}/publish', { path: { id }, body: { revision } }),
  );
}

/** Returns the form's draft, which is first copied from its newest version if there is none. */
export function useStartDraft() {
  const { api } = useSession();
  const { cryptography } = useServices();
  return useTemplateMutation(async ({ id, familyId }: Pick<FormTemplate, 'id' | 'familyId'>) => {
    const latest = (await fetchLatestVersion(api, familyId)) ?? (await fetchVersion(api, id));
    if (latest.status === 'draft') return latest;
    const body = { ...getTemplateContent(latest), id: cryptography.createUuid(), familyId };
    return api.post('/templates', { body });
  });
}

export function useRetireTemplate() {
  const { api } = useSession();
  return useTemplateMutation((id: string) => api.post('/templates/{id}/retire', { path: { id } }));
}

export function useDeleteDraft() {
  const { api } = useSession();
  return useTemplateMutation((id: string) => api.delete('/templates/{id}', { path: { id } }));
}
