import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { Encounter } from '@/lib/api/types';
import { getPdfFileName } from '@/lib/encounters/noteStatus';

import { getEncounterKey, getTemplateOptions } from '../queries';

/** Every version of the note that `encounterId` is a version of, oldest first, with their one template. */
export function useEncounterVersions(encounterId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: [...getEncounterKey(encounterId), 'versions'],
    async queryFn({ client }) {
      const { items: versions } = await api.get('/encounters/{id}/versions', { path: { id: encounterId } });
      const [original] = versions;
      if (!original) throw new Error(`GET /encounters/${encounterId}/versions returned no items`);
      return {
        versions,
        template: await client.ensureQueryData(getTemplateOptions(api, original.templateId)),
      };
    },
  });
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
