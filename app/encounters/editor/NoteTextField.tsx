import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { getTextError, type ClinicianTextName } from '@/lib/encounters/noteTexts';
import { translate } from '@/lib/i18n';

import type { DraftEditor } from '../drafts/draftEditor';
import { useDraftSelector } from '../drafts/useNoteDraft';

/** The last attempt to sign that a text stopped. Each new object moves the focus again. */
export interface TextValidation {
  firstInvalidName: ClinicianTextName;
}

interface NoteTextFieldProps {
  editor: DraftEditor;
  name: ClinicianTextName;
  validation: TextValidation | null;
  isReadOnly: boolean;
}

/** Reads and writes the draft itself, so that typing renders nothing else. */
export function NoteTextField({ editor, name, validation, isReadOnly }: NoteTextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const text = useDraftSelector(editor, ({ getContent }) => getContent()[name]);
  const label = translate(`encounters.${name}`);
  const error = validation ? getTextError(name, text) : undefined;

  useEffect(() => {
    if (validation?.firstInvalidName === name) inputRef.current?.focus();
  }, [validation, name]);

  return (
    <Field label={label} error={error}>
      <Input
        ref={inputRef}
        label={label}
        placeholder={translate(`encounters.${name}Placeholder`)}
        multiline
        scrollEnabled={false}
        readOnly={isReadOnly}
        isInvalid={error !== undefined}
        value={text}
        onChangeText={(nextText) => editor.changeContent({ [name]: nextText })}
        onBlur={() => void editor.flush()}
      />
    </Field>
  );
}
