import type { FormDefinition } from '@tendline/clinical-rules';
import { useRef, useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormProgress, FormStep, FormStepButtons } from '@/app/forms/FormStep';
import { useAnswersForm, type AnswersForm } from '@/app/forms/useAnswersForm';
import { useFormStepper } from '@/app/forms/useFormStepper';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { translate } from '@/lib/i18n';

interface PreviewPaneProps {
  form: FormDefinition;
  sectionKey?: string;
  onClose?: () => void;
}

interface SampleFormProps {
  header: ReactNode;
  sectionKey: string | undefined;
  onRestart: () => void;
}

function SampleSteps({
  answersForm,
  header,
  sectionKey,
  onRestart,
}: SampleFormProps & { answersForm: AnswersForm }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const stepper = useFormStepper(answersForm, sectionKey);
  return (
    <Screen
      scrollRef={scrollRef}
      onEndReached={stepper.raiseFieldLimit}
      header={
        <>
          {header}
          <FormProgress stepper={stepper} />
        </>
      }
      footer={
        <FormStepButtons stepper={stepper}>
          <Button variant="secondary" label={translate('templates.preview.startOver')} onPress={onRestart} />
        </FormStepButtons>
      }
    >
      <FormStep stepper={stepper} scrollRef={scrollRef} />
    </Screen>
  );
}

/** Holds the answers above the steps, so that they survive a jump to another section. */
function SampleForm({ form, ...props }: SampleFormProps & { form: FormDefinition }) {
  const answersForm = useAnswersForm(form);
  return <SampleSteps key={props.sectionKey} answersForm={answersForm} {...props} />;
}

/** The form as staff fill it in, without a patient. */
export function PreviewPane({ form, sectionKey, onClose }: PreviewPaneProps) {
  const [restart, setRestart] = useState<{ count: number; skippedSectionKey?: string }>({ count: 0 });
  const restartForm = () => setRestart({ count: restart.count + 1, skippedSectionKey: sectionKey });
  const hasFields = form.fields.length > 0;
  // After a restart the form begins at its first section, until another one is edited.
  const shouldOpenSection =
    sectionKey !== restart.skippedSectionKey && form.fields.some((field) => field.sectionKey === sectionKey);

  const header = (
    <ScreenHeader
      title={translate('templates.preview.title')}
      subtitle={translate('templates.preview.subtitle')}
      hasBackButton={onClose !== undefined}
      onBack={onClose}
      trailing={
        hasFields && (
          <IconButton
            icon="rotate-ccw"
            label={translate('templates.preview.restart')}
            onPress={restartForm}
          />
        )
      }
    />
  );

  if (!hasFields) {
    return (
      <Screen header={header}>
        <StateCard
          icon="eye"
          title={translate('templates.preview.emptyTitle')}
          message={translate('templates.preview.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <SampleForm
      key={restart.count}
      form={form}
      header={header}
      sectionKey={shouldOpenSection ? sectionKey : undefined}
      onRestart={restartForm}
    />
  );
}

export function CoveringPreviewPane(props: PreviewPaneProps & { onClose: () => void }) {
  useAndroidBack(props.onClose);
  return <PreviewPane {...props} />;
}
