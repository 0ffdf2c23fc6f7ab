import { useEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import type { ScrollRequest } from './AnswerField';
import { AnswerSummary } from './AnswerSummary';
import { FormSectionFields } from './FormSectionFields';
import { useWatchedAnswers } from './useAnswersForm';
import type { FormStepper } from './useFormStepper';

const SCROLL_MARGIN = 12;

export function FormProgress({ stepper: { section, stepIndex, sectionCount } }: { stepper: FormStepper }) {
  return (
    <Row gap={12} isWrapping style={styles.progress}>
      <Text variant="tag" color="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {section
          ? translate('forms.progress', { number: stepIndex + 1, count: sectionCount })
          : translate('forms.lastStep')}
      </Text>
      <View style={styles.progressBar}>
        <ProgressBar fraction={(stepIndex + 1) / (sectionCount + 1)} />
      </View>
    </Row>
  );
}

interface FormStepProps {
  stepper: FormStepper;
  /** The scroll view whose content starts with this component. */
  scrollRef?: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  /** Without it, a vitals field takes a sample value and saves nothing. */
  patientId?: string;
  /** The readings that vitals answers refer to. */
  readings?: VitalReading[];
  /** Shown above the step's title. */
  children?: ReactNode;
}

/** The fields of the current section, or all answers on the review step. Its screen calls `raiseFieldLimit`. */
export function FormStep({ stepper, scrollRef, patientId, readings = [], children }: FormStepProps) {
  const { answersForm, section, position } = stepper;
  const contentRef = useRef<View>(null);
  const title = section?.title ?? translate('forms.reviewTitle');
  useAnnouncement(title);

  useEffect(() => {
    if (!position.invalidFieldKey) scrollRef?.current?.scrollTo({ y: 0, animated: false });
  }, [position, scrollRef]);

  const scrollRequest = useMemo((): ScrollRequest | undefined => {
    if (!position.invalidFieldKey) return undefined;
    return {
      fieldKey: position.invalidFieldKey,
      scrollToView(view) {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y) =>
          scrollRef?.current?.scrollTo({ y: y - SCROLL_MARGIN }),
        );
      },
    };
  }, [position, scrollRef]);

  return (
    // Android removes a view that only lays out its children, and could then not measure against it.
    <View ref={contentRef} collapsable={false} style={styles.content}>
      {children}
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {section ? (
        <FormSectionFields
          key={section.key}
          answersForm={answersForm}
          section={section}
          fieldLimit={stepper.fieldLimit}
          patientId={patientId}
          scrollRequest={scrollRequest}
        />
      ) : (
        <ReviewedAnswers stepper={stepper} readings={readings} />
      )}
    </View>
  );
}

function ReviewedAnswers({ stepper, readings }: { stepper: FormStepper; readings: VitalReading[] }) {
  const { answersForm, correctSection } = stepper;
  const answers = useWatchedAnswers(answersForm, (current) => current);
  return (
    <AnswerSummary
      form={answersForm.form}
      answers={answers}
      readings={readings}
      onEditSection={correctSection}
    />
  );
}

/** Back and Next. On the review step, `children` replaces Next. */
export function FormStepButtons({ stepper, children }: { stepper: FormStepper; children?: ReactNode }) {
  return (
    <Row gap={12}>
      {stepper.hasPreviousStep && (
        <Button
          variant="secondary"
          label={translate('common.back')}
          accessibilityLabel={translate('forms.previous')}
          onPress={stepper.openPreviousStep}
        />
      )}
      <View style={styles.grow}>
        {stepper.section ? (
          <Button
            label={translate(stepper.isReviewNext ? 'forms.review' : 'forms.next')}
            onPress={() => void stepper.openNextStep()}
          />
        ) : (
          children
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  progress: { rowGap: 6 },
  // Where the bar would be shorter, it moves below its label.
  progressBar: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  content: { gap: 12 },
});
