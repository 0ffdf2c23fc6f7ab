import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { ApiClient } from '@/lib/api/client';
import type { Encounter } from '@/lib/api/types';
import { getPdfFileName } from '@/lib/encounters/noteStatus';

import { getEncounterKey, getTemplateOptions } from '../queries';

export function getVersionsOptions(api: ApiClient, encounterId: string) {
  return queryOptions({
    queryKey: [...getEncounterKey(encounterId), 'versions'],
    async queryFn({ client }) {
      const { items: versions } = await api.get('/encounters/{id}/versions', { path: { id: encounterId } });
      const current = versions.at(-1);
      if (!current) throw new Error(`GET /encounters/${encounterId}/versions returned no items`);
      const template = await client.ensureQueryData(getTemplateOptions(api, current.templateId));
      return { versions, current, template };
    },
  });
}

/** Every version of the note that `encounterId` is a version of, oldest first. */
export function useEncounterVersions(encounterId: string) {
  return useQuery(getVersionsOptions(useSession().api, encounterId));
}

export function useSharePdf() {
  const { api } = useSession();
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn(encounter: Encounter) {
      const bytes = await api.getPdf('/encounters/{id}/pdf', { path: { id: encounter.id } });
      await fileSharing.shareFile({
        fileName: getPdfFileName(encounter),
        mimeType: 'application/pdf',
        bytes,
      });
    },
  });
}
