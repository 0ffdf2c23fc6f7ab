import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { Encounter } from '@/lib/api/types';
import { getPdfFileName } from '@/lib/encounters/noteStatus';
import type { SharedFile } from '@/services/fileSharing';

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

export function useSharePdf(encounter: Encounter) {
  const { api, idleLock } = useSession();
  const { fileSharing } = useServices();
  const download = useMutation({
    mutationFn: () => api.getPdf('/encounters/{id}/pdf', { path: { id: encounter.id } }),
  });
  const share = useMutation({ mutationFn: (file: SharedFile) => fileSharing.shareFile(file) });

  function sharePdf() {
    share.reset();
    download.mutate(undefined, {
      // This callback does not run once the screen has closed. The share sheet would also cover the lock screen.
      onSuccess(bytes) {
        if (idleLock.isLocked()) return;
        share.mutate({ fileName: getPdfFileName(encounter), mimeType: 'application/pdf', bytes });
      },
    });
  }

  return { sharePdf, isPending: download.isPending || share.isPending, error: download.error ?? share.error };
}
