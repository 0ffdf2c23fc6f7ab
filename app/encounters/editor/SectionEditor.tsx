import { useMemo, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormStep } from '@/app/forms/FormStep';
import { NoteReadingsContext } from '@/app/forms/NoteReadingsContext';
import type { FormStepper } from '@/app/forms/useFormStepper';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { translate } from '@/lib/i18n';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';

interface SectionEditorProps {
  header: ReactNode;
  stepper: FormStepper;
  editor: DraftEditor;
  target: DraftTarget;
  notices: ReactNode;
}

/** The questions of one section, for a clinician who corrects or completes the answers. */
export function SectionEditor({ header, stepper, editor, target, notices }: SectionEditorProps) {
  const { patient, encounter } = target;
  const noteReadings = useMemo(
    () => ({ patient, readings: encounter?.vitals, onBeforeSave: editor.beginDraft }),
    [patient, encounter?.vitals, editor],
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useAndroidBack(() => stepper.openSection(null));
  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <Button label={translate('common.done')} icon="check" onPress={() => void stepper.openNextStep()} />
      }
    >
      <NoteReadingsContext value={noteReadings}>
        <FormStep stepper={stepper} scrollRef={scrollRef} patientId={patient.id}>
          {notices}
        </FormStep>
      </NoteReadingsContext>
    </Screen>
  );
}
