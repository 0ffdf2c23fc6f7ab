import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useFormStepper } from '@/app/forms/useFormStepper';
import type { FormTemplate } from '@/lib/api/types';
import { getTextError, type ClinicianTextName } from '@/lib/encounters/noteTexts';
import { playHaptic } from '@/lib/haptics';

import type { DraftEditor } from '../drafts/draftEditor';
import { useDraftAnswersForm } from '../drafts/useDraftAnswersForm';
import type { TextValidation } from './NoteTextField';

/** A phone shows one pane at a time, and a tablet both. */
export type NotePane = 'findings' | 'conclusion';

interface NoteEditorOptions {
  editor: DraftEditor;
  template: FormTemplate;
  textNames: readonly ClinicianTextName[];
  initialPane: NotePane;
}

/** Where the clinician is in a note, and the check that moves them to whatever stops a signature. */
export function useNoteEditor({ editor, template, textNames, initialPane }: NoteEditorOptions) {
  const stepper = useFormStepper(useDraftAnswersForm(editor, template), null);
  const conclusionScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [pane, setPane] = useState(initialPane);
  const [textValidation, setTextValidation] = useState<TextValidation | null>(null);

  function openPane(nextPane: NotePane) {
    Keyboard.dismiss();
    setTextValidation(null);
    setPane(nextPane);
  }

  async function checkNote(): Promise<boolean> {
    if (editor.hasConflicts()) {
      playHaptic('error');
      conclusionScrollRef.current?.scrollTo({ y: 0 });
      return false;
    }
    const content = editor.getContent();
    const firstInvalidName = textNames.find((name) => getTextError(name, content[name]));
    setTextValidation(firstInvalidName ? { firstInvalidName } : null);
    if (firstInvalidName) {
      playHaptic('error');
      return false;
    }
    if (!(await stepper.checkAllSections())) return false;
    // On a tablet, an open section would take input that the signature no longer includes.
    stepper.openReviewStep();
    return true;
  }

  return { stepper, pane, openPane, textValidation, conclusionScrollRef, checkNote };
}
