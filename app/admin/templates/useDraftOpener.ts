import { useNavigation } from '@react-navigation/native';

import type { FormTemplate } from '@/lib/api/types';

import { useStartDraft } from './queries';

/** Opens the editor on the draft of a version's form, which is created if the form has none. */
export function useDraftOpener() {
  const navigation = useNavigation();
  const { mutate: startDraft, isPending, error, reset } = useStartDraft();

  function openDraft(version: Pick<FormTemplate, 'id' | 'familyId' | 'status'>) {
    const openEditor = ({ id }: { id: string }) => navigation.navigate('TemplateEditor', { templateId: id });
    if (version.status === 'draft') openEditor(version);
    else startDraft(version, { onSuccess: openEditor });
  }

  return { openDraft, isPending, error, reset };
}
