import { INPUT_LIMITS, type FieldType, type FormField } from '@tendline/clinical-rules';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { getInvalidatedFields } from '@/lib/templates/dependentFields';
import { describePosition } from '@/lib/templates/describePosition';
import { duplicateField, moveField, moveFieldToSection, type MoveOffset } from '@/lib/templates/editFields';
import { duplicateSection, moveSection } from '@/lib/templates/editSections';
import { getOutlineRows, type FieldRow, type SectionRow } from '@/lib/templates/outlineRows';
import type { TemplateContent } from '@/lib/templates/templateContent';

import { useKeyGenerator } from '../useKeyGenerator';
import type { Pane, Prompt } from './editorState';

export type OutlineEditor = ReturnType<typeof useOutlineEditor>;

/** The edits that start from the outline, and the panes and prompts that they open. */
export function useOutlineEditor(content: TemplateContent, onChange: (content: TemplateContent) => void) {
  const createKey = useKeyGenerator();
  const rows = useMemo(() => getOutlineRows(content), [content]);
  const [pane, setPane] = useState<Pane | null>(content.name === '' ? { type: 'details' } : null);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  /** The key of the field or section that was last opened, added or moved. */
  const [activeKey, setActiveKey] = useState<string>();

  /** Returns whether the additions fit the form's limits, and otherwise explains the limit. */
  function checkLimits(addedFieldCount: number, addedSectionCount = 0): boolean {
    const hasFieldExcess =
      addedFieldCount > 0 && content.fields.length + addedFieldCount > INPUT_LIMITS.templateFieldCount;
    const hasSectionExcess = content.sections.length + addedSectionCount > INPUT_LIMITS.templateSectionCount;
    if (!hasFieldExcess && !hasSectionExcess) return true;
    setPrompt({ type: 'limit', limit: hasFieldExcess ? 'fields' : 'sections' });
    return false;
  }

  function requestMove(movedContent: TemplateContent, movedKey: string) {
    function applyMove() {
      playHaptic('selection');
      onChange(movedContent);
      setActiveKey(movedKey);
      AccessibilityInfo.announceForAccessibility(describePosition(movedContent, movedKey));
    }
    const invalidatedFields = getInvalidatedFields(content, movedContent);
    if (invalidatedFields.length === 0) applyMove();
    else setPrompt({ type: 'move', invalidatedFields, onConfirm: applyMove });
  }

  function openFieldPane(field: FormField, problems: string[] = []) {
    setActiveKey(field.key);
    setPane({ type: 'field', field, problems });
  }

  function applyEdit(editedContent: TemplateContent) {
    onChange(editedContent);
    setPane(null);
  }

  function editRow(row: FieldRow | SectionRow) {
    if (row.type === 'field') openFieldPane(row.field, row.problems);
    else setPane({ type: 'section', section: row.section });
  }

  function requestField(sectionKey: string) {
    if (checkLimits(1)) setPrompt({ type: 'field_type', sectionKey });
  }

  function addField(sectionKey: string, type: FieldType) {
    openFieldPane({ key: createKey(), sectionKey, label: '', type, required: false });
  }

  function addSection() {
    if (!checkLimits(0, 1)) return;
    const section = { key: createKey(), title: '' };
    setActiveKey(section.key);
    setPane({ type: 'section', section });
  }

  function duplicateRow(row: FieldRow | SectionRow) {
    if (row.type === 'section') {
      if (checkLimits(row.fieldCount, 1)) onChange(duplicateSection(content, row.section, createKey));
    } else if (checkLimits(1)) {
      const copyKey = createKey();
      onChange(duplicateField(content, row.field.key, copyKey));
      setActiveKey(copyKey);
    }
  }

  function moveRow(row: FieldRow | SectionRow, offset: MoveOffset) {
    if (row.type === 'field') requestMove(moveField(content, row.field, offset), row.field.key);
    else requestMove(moveSection(content, row.section.key, offset), row.section.key);
  }

  function moveToSection(field: FormField, sectionKey: string) {
    requestMove(moveFieldToSection(content, field, sectionKey), field.key);
  }

  return {
    content,
    rows,
    pane,
    prompt,
    isReordering,
    activeKey,
    setPane,
    setPrompt,
    setIsReordering,
    applyEdit,
    editRow,
    requestField,
    addField,
    addSection,
    duplicateRow,
    moveRow,
    moveToSection,
    revealKey: setActiveKey,
  };
}
