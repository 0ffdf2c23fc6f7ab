import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormStep } from '@/app/forms/FormStep';
import type { FormStepper } from '@/app/forms/useFormStepper';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { translate } from '@/lib/i18n';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { DraftReadingsProvider } from '../drafts/DraftReadingsProvider';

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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useAndroidBack(stepper.openReviewStep);
  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      onEndReached={stepper.raiseFieldLimit}
      footer={
        <Button label={translate('common.done')} icon="check" onPress={() => void stepper.openNextStep()} />
      }
    >
      <DraftReadingsProvider editor={editor} patient={patient} encounter={encounter}>
        <FormStep stepper={stepper} scrollRef={scrollRef} patientId={patient.id}>
          {notices}
        </FormStep>
      </DraftReadingsProvider>
    </Screen>
  );
}
