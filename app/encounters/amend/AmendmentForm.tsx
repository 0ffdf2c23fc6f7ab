import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useKnownReadings } from '@/app/forms/useKnownReadings';
import { Banner } from '@/components/Banner';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { TextButton } from '@/components/TextButton';
import type { QueryState } from '@/lib/api/queryState';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { getAmendmentDraftId } from '@/lib/encounters/amendment';
import { translate } from '@/lib/i18n';

import { useNoteDraft } from '../drafts/useNoteDraft';
import { NoteEditor } from '../editor/NoteEditor';
import { useAmendNote } from '../editor/queries';
import { AmendmentSheet } from './AmendmentSheet';

const TEXT_NAMES = ['amendmentReason', 'assessment', 'plan'] as const;

export interface AmendmentFormProps {
  encounter: Encounter;
  template: FormTemplate;
  query: QueryState<unknown>;
}

export function AmendmentForm({ encounter, template, query }: AmendmentFormProps) {
  const navigation = useNavigation();
  const { patient, version, vitals } = encounter;
  const target = {
    encounterId: getAmendmentDraftId(encounter),
    patient,
    template,
    encounter,
    isAmendment: true,
  };
  const editor = useNoteDraft(target);
  const readings = useKnownReadings(patient.id, vitals);
  const amendNote = useAmendNote(editor, encounter, template);
  const [isBegunOnEarlierVersion] = useState(() => (editor.getDraft()?.base.version ?? version) < version);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function signAmendment() {
    setIsSheetOpen(false);
    amendNote.mutate();
  }

  const notices = (
    <>
      <StaleDataBanner query={query} />
      {isBegunOnEarlierVersion && (
        <Banner
          tone="warning"
          icon="users"
          title={translate('encounters.amend.superseded', { name: encounter.signedByName })}
          detail={translate('encounters.amend.supersededDetail')}
          trailing={
            <TextButton
              label={translate('encounters.unseen.open')}
              color="warning"
              onPress={() => navigation.navigate('EncounterHistory', { encounterId: encounter.id })}
            />
          }
        />
      )}
    </>
  );

  return (
    <>
      <NoteEditor
        title={translate('encounters.amend.title')}
        editor={editor}
        target={target}
        readings={readings}
        textNames={TEXT_NAMES}
        initialPane="conclusion"
        notices={notices}
        error={amendNote.error}
        actionLabel={translate('encounters.amend.review')}
        isSigning={amendNote.isPending}
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AmendmentSheet
          encounter={encounter}
          template={template}
          content={editor.getContent()}
          readings={readings}
          onSign={signAmendment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
