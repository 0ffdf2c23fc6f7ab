import type { FormField, FormSection } from '@tendline/clinical-rules';

import type { FieldRow, SectionRow } from '@/lib/templates/outlineRows';

/** What covers the outline. A field or a section that is not in the form yet is added. */
export type Pane =
  | { type: 'details' }
  | { type: 'section'; section: FormSection }
  | { type: 'field'; field: FormField; problems: string[] };

/** The sheet or dialog that is open. */
export type Prompt =
  | { type: 'actions' | 'removal'; row: FieldRow | SectionRow }
  | { type: 'field_type'; sectionKey: string }
  | { type: 'target_section'; field: FormField }
  | { type: 'move'; invalidatedFields: FormField[]; onConfirm: () => void }
  | { type: 'limit'; limit: 'fields' | 'sections' }
  | { type: 'publish' };
