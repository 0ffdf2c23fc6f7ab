import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { removeHiddenAnswers, type Answers } from '@tendline/clinical-rules';
import isEmpty from 'lodash/isEmpty';

import { FormStepButtons } from '@/app/forms/FormStep';
import { useWatchedAnswers } from '@/app/forms/useAnswersForm';
import type { FormStepper } from '@/app/forms/useFormStepper';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';

import type { DraftEditor } from '../drafts/draftEditor';
import { useDraftSelector } from '../drafts/useNoteDraft';

/** Ends with the submission, or for a clinician with the way to the assessment, the plan and the signature. */
export function NoteFormFooter({ editor, stepper }: { editor: DraftEditor; stepper: FormStepper }) {
  const { answersForm } = stepper;
  const navigation = useNavigation();
  const isClinician = useCurrentUser().role === 'clinician';
  const hasConflicts = useDraftSelector(editor, (current) => current.hasConflicts());
  const isBlank = (answers: Answers) => isEmpty(removeHiddenAnswers(answersForm.form.fields, answers));
  const isMissingAnswer = isBlank(useWatchedAnswers(answersForm, isBlank)) && !isClinician;

  const finish = useMutation({
    async mutationFn() {
      if (!(await stepper.checkAllSections())) return;
      if (isClinician) {
        await editor.beginDraft();
        navigation.dispatch(StackActions.replace('Encounter', { encounterId: editor.encounterId }));
      } else {
        await editor.submitDraft();
        playHaptic('success');
      }
    },
    onError: () => playHaptic('error'),
  });

  const isReviewStep = !stepper.section;
  return (
    <>
      {isReviewStep && <ErrorBanner error={finish.error} />}
      {isReviewStep && (hasConflicts || isMissingAnswer) && (
        <Text variant="caption" isCentered>
          {translate(hasConflicts ? 'forms.conflicts.detail' : 'forms.submission.empty')}
        </Text>
      )}
      <FormStepButtons stepper={stepper}>
        <Button
          label={translate(isClinician ? 'forms.submission.continueToSign' : 'forms.submission.submit')}
          isDisabled={hasConflicts || isMissingAnswer}
          isLoading={finish.isPending}
          onPress={() => finish.mutate()}
        />
      </FormStepButtons>
    </>
  );
}
