import type { Answer } from '@tendline/clinical-rules';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { FormTemplate, VitalReading } from '@/lib/api/types';
import type { NoteConflict } from '@/lib/drafts/noteDraft';
import type { ConflictResolution } from '@/lib/drafts/resolveConflict';
import { formatAnswer } from '@/lib/forms/formatAnswer';
import { translate } from '@/lib/i18n';

import type { DraftEditor } from './draftEditor';
import { useDraftContent } from './useNoteDraft';

interface ConflictCardProps {
  editor: DraftEditor;
  conflict: NoteConflict;
  template: FormTemplate;
  readings: VitalReading[];
}

/** Both users' values of one field. */
export function ConflictCard({ editor, conflict, template, readings }: ConflictCardProps) {
  const { tones } = useColors();
  const { unitSystem } = useCurrentUser();
  const content = useDraftContent(editor);
  const field =
    conflict.type === 'answer' ? template.fields.find(({ key }) => key === conflict.key) : undefined;
  const label = conflict.type === 'text' ? translate(`encounters.${conflict.key}`) : (field?.label ?? '');
  const localValue = conflict.type === 'text' ? content[conflict.key] : content.answers[conflict.key];
  const isLongText = conflict.type === 'text' || field?.isMultiline;
  const resolutions: ConflictResolution[] =
    isLongText && localValue && conflict.remoteValue ? ['local', 'remote', 'both'] : ['local', 'remote'];

  function renderValue(author: string, value: Answer | undefined) {
    const text = field
      ? formatAnswer(field, value, { unitSystem, readings })
      : typeof value === 'string' && value;
    return (
      <View accessible>
        <Text variant="caption">{author}</Text>
        <Text selectable color={text ? 'text' : 'placeholder'}>
          {text || translate('forms.notAnswered')}
        </Text>
      </View>
    );
  }

  return (
    <Card style={{ borderColor: tones.warning.border }}>
      <Text variant="item">{label}</Text>
      {renderValue(translate('forms.conflicts.mine'), localValue)}
      {renderValue(translate('forms.conflicts.theirs'), conflict.remoteValue)}
      <Row isWrapping>
        {resolutions.map((resolution) => {
          const action = translate(`forms.conflicts.resolutions.${resolution}`);
          return (
            <Button
              key={resolution}
              isCompact
              variant="secondary"
              label={action}
              accessibilityLabel={translate('forms.conflicts.resolutionFor', { action, label })}
              onPress={() => editor.resolveConflict(conflict, resolution)}
              style={styles.button}
            />
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
