import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { translate } from '@/lib/i18n';
import type { ListedVersion } from '@/lib/templates/versionLists';

import { ActionSheet, type Action } from '../ActionSheet';
import { useDeleteDraft, useRetireTemplate } from '../queries';
import { useDraftOpener } from '../useDraftOpener';

function describeEditAction({ status, family }: ListedVersion): Omit<Action, 'onPress'> {
  if (family.draft) return { icon: 'edit-3', label: translate('templates.actions.openDraft') };
  if (status === 'retired') {
    const detail = translate('templates.actions.restoreDetail');
    return { icon: 'rotate-ccw', label: translate('templates.actions.restore'), detail };
  }
  const detail = translate('templates.actions.editDetail', { version: family.latest.version + 1 });
  return { icon: 'edit-3', label: translate('templates.actions.edit'), detail };
}

/** What an admin can do to a listed version. `overlay` is the sheet or the confirmation that is open. */
export function useVersionActions() {
  const navigation = useNavigation();
  const draftOpener = useDraftOpener();
  const retirement = useRetireTemplate();
  const deletion = useDeleteDraft();
  const mutations = [draftOpener, retirement, deletion];
  const [version, setVersion] = useState<ListedVersion>();
  const [step, setStep] = useState<'sheet' | 'retire' | 'delete' | null>(null);
  const close = () => setStep(null);

  function openSheet(listedVersion: ListedVersion) {
    for (const mutation of mutations) mutation.reset();
    setVersion(listedVersion);
    setStep('sheet');
  }

  function getActions(listedVersion: ListedVersion): (Action | false)[] {
    const { id, status, family } = listedVersion;
    return [
      {
        ...describeEditAction(listedVersion),
        onPress: () => draftOpener.openDraft({ id, status, familyId: family.id }),
      },
      {
        icon: 'copy',
        label: translate('templates.actions.duplicate'),
        detail: translate('templates.actions.duplicateDetail'),
        onPress: () => navigation.navigate('TemplateEditor', { duplicateOfId: id }),
      },
      status === 'published' &&
        !family.isDefault && {
          icon: 'archive',
          label: translate('templates.actions.retire'),
          detail: translate('templates.actions.retireDetail'),
          tone: 'critical',
          onPress: () => setStep('retire'),
        },
      status === 'draft' && {
        icon: 'trash-2',
        label: translate('templates.actions.deleteDraft'),
        tone: 'critical',
        onPress: () => setStep('delete'),
      },
    ];
  }

  const overlay = version && (
    <>
      {step === 'sheet' && <ActionSheet title={version.name} actions={getActions(version)} onClose={close} />}
      {step === 'retire' && (
        <ConfirmDialog
          isDestructive
          icon="archive"
          title={translate('templates.retire.title', { name: version.name })}
          message={translate('templates.retire.message')}
          confirmLabel={translate('templates.actions.retire')}
          onConfirm={() => {
            close();
            retirement.mutate(version.id);
          }}
          onCancel={close}
        />
      )}
      {step === 'delete' && (
        <ConfirmDialog
          isDestructive
          icon="trash-2"
          title={translate('templates.deleteDraft.title')}
          message={translate(
            version.version === 1 ? 'templates.deleteDraft.message' : 'templates.deleteDraft.versionMessage',
            { name: version.name },
          )}
          confirmLabel={translate('templates.actions.deleteDraft')}
          onConfirm={() => {
            close();
            deletion.mutate(version.id);
          }}
          onCancel={close}
        />
      )}
    </>
  );

  return {
    openSheet,
    overlay,
    busyVersionId: mutations.some(({ isPending }) => isPending) ? version?.id : undefined,
    error: draftOpener.error ?? retirement.error ?? deletion.error,
  };
}
