import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormProgress, FormStep } from '@/app/forms/FormStep';
import { useFormStepper } from '@/app/forms/useFormStepper';
import { useKnownReadings } from '@/app/forms/useKnownReadings';
import { Banner } from '@/components/Banner';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Screen } from '@/components/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getAttachedReadings } from '@/lib/drafts/attachedReadings';
import { translate } from '@/lib/i18n';

import { DiscardDraftButton } from '../drafts/DiscardDraftButton';
import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { DraftNotices } from '../drafts/DraftNotices';
import { DraftReadingsProvider } from '../drafts/DraftReadingsProvider';
import { SaveStateTag } from '../drafts/SaveStateTag';
import { useDraftAnswersForm } from '../drafts/useDraftAnswersForm';
import { NoteReadings } from '../NoteReadings';
import { NoteFormFooter } from './NoteFormFooter';
import { NoteFormHeader } from './NoteFormHeader';
import { RejectedSubmissionBanner } from './RejectedSubmissionBanner';

/** The section that was open on this device, or else the last one that another device has answered. */
function getResumeSectionKey(editor: DraftEditor, { fields }: DraftTarget['template']) {
  const storedKey = editor.getDraft()?.sectionKey;
  if (storedKey !== undefined) return storedKey;
  const { answers } = editor.getContent();
  return fields.findLast(({ key }) => key in answers)?.sectionKey;
}

export function SteppedNoteForm({
  editor,
  patient,
  template,
  encounter,
}: DraftTarget & { editor: DraftEditor }) {
  const { encounterId } = editor;
  const navigation = useNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [initialSectionKey] = useState(() => getResumeSectionKey(editor, template));
  const stepper = useFormStepper(useDraftAnswersForm(editor, template), initialSectionKey);
  const readings = useKnownReadings(patient.id, encounter?.vitals);

  const sectionKey = stepper.section?.key ?? null;
  useEffect(() => editor.setSectionKey(sectionKey), [editor, sectionKey]);
  useAndroidBack(() => (stepper.hasPreviousStep ? stepper.openPreviousStep() : navigation.goBack()));

  const isFirstStep = stepper.stepIndex === 0;
  const isReviewStep = !stepper.section;
  const startedAt = editor.getDraft()?.createdAt ?? encounter?.createdAt;
  return (
    <Screen
      scrollRef={scrollRef}
      onEndReached={stepper.raiseFieldLimit}
      header={
        <NoteFormHeader
          title={template.name}
          patient={patient}
          saveState={<SaveStateTag editor={editor} />}
          progress={<FormProgress stepper={stepper} />}
        />
      }
      footer={<NoteFormFooter editor={editor} stepper={stepper} />}
    >
      <DraftReadingsProvider editor={editor} patient={patient} encounter={encounter}>
        <FormStep stepper={stepper} scrollRef={scrollRef} patientId={patient.id} readings={readings}>
          <RejectedSubmissionBanner encounterId={encounterId} fields={template.fields} />
          <DraftNotices editor={editor} template={template} readings={readings} />
          {isFirstStep && <PatientAlerts patient={patient} />}
          {isFirstStep && encounter?.callRequestId && (
            <Banner
              tone="info"
              icon="clock"
              title={translate('forms.callNote.title')}
              detail={translate('forms.callNote.detail')}
            />
          )}
        </FormStep>
      </DraftReadingsProvider>
      {isReviewStep && (
        <NoteReadings readings={getAttachedReadings(readings, { encounterId, encounter, startedAt })} />
      )}
      {(isFirstStep || isReviewStep) && <DiscardDraftButton editor={editor} />}
    </Screen>
  );
}
