import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { VitalReading } from '@/lib/api/types';
import type { ClinicianTextName } from '@/lib/encounters/noteTexts';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { DiscardDraftButton } from '../drafts/DiscardDraftButton';
import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { DraftNotices } from '../drafts/DraftNotices';
import { SaveStateTag } from '../drafts/SaveStateTag';
import { useDraftSelector } from '../drafts/useNoteDraft';
import { NoteFindings } from '../NoteFindings';
import { OpenChartButton } from '../OpenChartButton';
import { LatestReadingTags } from './LatestReadingTags';
import { NoteTextField } from './NoteTextField';
import { SectionEditor } from './SectionEditor';
import { SigningFooter } from './SigningFooter';
import { useNoteEditor, type NotePane } from './useNoteEditor';

const PANES = ['findings', 'conclusion'] as const;

interface NoteEditorProps {
  title: string;
  editor: DraftEditor;
  target: DraftTarget;
  /** The readings that the answers can refer to. */
  readings: VitalReading[];
  textNames: readonly ClinicianTextName[];
  initialPane: NotePane;
  /** Banners, above the text. */
  notices: ReactNode;
  /** Why the last attempt did not sign. */
  error: Error | null;
  actionLabel: string;
  isSigning: boolean;
  /** Runs when the main action is pressed and the note is complete. */
  onAction: () => void;
}

/** What a clinician signs: the findings, and the conclusion that they write. Tabs on a phone, columns on a tablet. */
export function NoteEditor(props: NoteEditorProps) {
  const { title, editor, target, readings, textNames, initialPane, isSigning } = props;
  const { patient, template, encounter } = target;
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isReadOnly = useIsReadOnly() || isSigning;
  const { stepper, pane, openPane, textValidation, conclusionScrollRef, checkNote } = useNoteEditor({
    editor,
    template,
    textNames,
    initialPane,
  });

  const notices = (
    <>
      <ReadOnlyBanner />
      {props.notices}
      <DraftNotices editor={editor} template={template} readings={readings} />
    </>
  );
  const titleBar = (
    <ScreenHeader
      title={title}
      subtitle={formatIdentity(patient)}
      trailing={<OpenChartButton patientId={patient.id} />}
      onBack={stepper.section && stepper.openReviewStep}
    />
  );
  const tabbedHeader = (
    <>
      {titleBar}
      <SegmentedControl
        role="tab"
        label={translate('encounters.panes.label')}
        options={PANES.map((value) => ({ value, label: translate(`encounters.panes.${value}`) }))}
        value={pane}
        onChange={openPane}
      />
    </>
  );

  const findingsPane = stepper.section ? (
    <SectionEditor
      header={titleBar}
      stepper={stepper}
      editor={editor}
      target={target}
      notices={!isTablet && notices}
    />
  ) : (
    <Screen
      key="findings"
      header={isTablet ? titleBar : tabbedHeader}
      footer={
        !isTablet && (
          <Button label={translate('encounters.panes.continue')} onPress={() => openPane('conclusion')} />
        )
      }
    >
      {!isTablet && notices}
      <PatientAlerts patient={patient} />
      <DraftFindings
        editor={editor}
        target={target}
        readings={readings}
        onEditSection={isReadOnly ? undefined : stepper.correctSection}
      />
    </Screen>
  );

  const conclusionHeader = (
    <Row isSpread style={styles.columnHeader}>
      <Text role="heading" variant="subheading">
        {translate('encounters.panes.conclusion')}
      </Text>
      <SaveStateTag editor={editor} />
    </Row>
  );
  const conclusionFooter = (
    <SigningFooter
      label={props.actionLabel}
      template={template}
      error={props.error}
      isSigning={isSigning}
      onPress={() => void checkNote().then((isComplete) => isComplete && props.onAction())}
    />
  );
  const conclusionPane = (
    <Screen
      key="conclusion"
      header={isTablet ? conclusionHeader : tabbedHeader}
      footer={conclusionFooter}
      scrollRef={conclusionScrollRef}
    >
      {notices}
      {!isTablet && <PatientAlerts patient={patient} />}
      <LatestReadingTags readings={encounter?.vitals ?? []} />
      {textNames.map((name) => (
        <NoteTextField
          key={name}
          editor={editor}
          name={name}
          validation={textValidation}
          isReadOnly={isReadOnly}
        />
      ))}
      <Row isSpread isWrapping>
        {!isTablet && <SaveStateTag editor={editor} />}
        {!isReadOnly && <DiscardDraftButton editor={editor} />}
      </Row>
    </Screen>
  );

  if (!isTablet) return stepper.section || pane === 'findings' ? findingsPane : conclusionPane;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{findingsPane}</View>
      <View style={[styles.column, styles.conclusionColumn]}>{conclusionPane}</View>
    </View>
  );
}

interface DraftFindingsProps extends Pick<NoteEditorProps, 'editor' | 'target' | 'readings'> {
  onEditSection: ((sectionKey: string) => void) | undefined;
}

function DraftFindings({ editor, target: { encounter, template }, ...props }: DraftFindingsProps) {
  const answers = useDraftSelector(editor, ({ getContent }) => getContent().answers);
  return <NoteFindings encounter={encounter} template={template} answers={answers} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  conclusionColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  columnHeader: { minHeight: MIN_TOUCH_SIZE },
}));
