import { useNavigation } from '@react-navigation/native';
import type { Answers } from '@tendline/clinical-rules';
import type { ReactNode } from 'react';

import { AnswerSummary } from '@/app/forms/AnswerSummary';
import { useKnownReadings } from '@/app/forms/useKnownReadings';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import type { DraftTarget } from '../drafts/draftEditor';
import { RequestClinicianButton } from './RequestClinicianButton';

interface ReadOnlyNoteProps extends DraftTarget {
  answers: Answers;
  children?: ReactNode;
}

/** A draft that takes no more answers: it is submitted, or the organization is suspended. */
export function ReadOnlyNote({ patient, template, encounter, answers, children }: ReadOnlyNoteProps) {
  const navigation = useNavigation();
  const readings = useKnownReadings(patient.id, encounter?.vitals);
  return (
    <Screen
      header={<ScreenHeader title={template.name} subtitle={formatIdentity(patient)} />}
      footer={<Button label={translate('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ReadOnlyBanner />
      {children}
      <RequestClinicianButton patientId={patient.id} />
      <AnswerSummary form={template} answers={answers} readings={readings} />
    </Screen>
  );
}
