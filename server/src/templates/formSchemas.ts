import {
  FIELD_TYPES,
  INPUT_LIMITS,
  isValidFormKey,
  RULE_OPERATORS,
  VITAL_TYPES,
  type FormDefinition,
} from '@tendline/clinical-rules';
import { z } from 'zod';

const keySchema = z
  .string()
  .refine(
    isValidFormKey,
    'Must be a letter and up to 63 letters, digits or underscores, and not a reserved name',
  );

// Blank text is accepted in a draft. Publishing reports it.
const createDraftTextSchema = (maxLength: number) => z.string().trim().max(maxLength);

const branchingRuleSchema = z
  .object({
    fieldKey: keySchema,
    op: z.enum(RULE_OPERATORS),
    value: z.union([createDraftTextSchema(INPUT_LIMITS.fieldLabelLength), z.number(), z.boolean()]),
  })
  .meta({ id: 'BranchingRule' });

const formFieldSchema = z
  .object({
    key: keySchema,
    sectionKey: keySchema,
    label: createDraftTextSchema(INPUT_LIMITS.fieldLabelLength),
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    helpText: createDraftTextSchema(INPUT_LIMITS.helpTextLength).optional(),
    options: z
      .array(createDraftTextSchema(INPUT_LIMITS.fieldOptionLength))
      .max(INPUT_LIMITS.fieldOptionCount)
      .optional(),
    isMultiline: z.boolean().optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    unit: createDraftTextSchema(INPUT_LIMITS.fieldUnitLength).optional(),
    vitalType: z.enum(VITAL_TYPES).optional(),
    showIf: branchingRuleSchema.optional(),
  })
  .meta({ id: 'FormField' });

const formSectionSchema = z
  .object({ key: keySchema, title: createDraftTextSchema(INPUT_LIMITS.nameLength) })
  .meta({ id: 'FormSection' });

export const formDefinitionShape = {
  sections: z.array(formSectionSchema).max(INPUT_LIMITS.templateSectionCount),
  fields: z.array(formFieldSchema).max(INPUT_LIMITS.templateFieldCount),
};

/** Checks what even a draft needs: unique keys, and fields grouped in the order of their sections. */
export function checkFormStructure(form: FormDefinition, refinement: z.RefinementCtx): void {
  const addIssue = (path: PropertyKey[], message: string) =>
    refinement.addIssue({ code: 'custom', path, message });

  for (const listName of ['sections', 'fields'] as const) {
    const seenKeys = new Set<string>();
    form[listName].forEach(({ key }, index) => {
      if (seenKeys.has(key)) addIssue([listName, index, 'key'], `key=${key} must be unique`);
      seenKeys.add(key);
    });
  }

  let previousSectionIndex = 0;
  form.fields.forEach(({ sectionKey }, index) => {
    const path = ['fields', index, 'sectionKey'];
    const sectionIndex = form.sections.findIndex(({ key }) => key === sectionKey);
    if (sectionIndex === -1) addIssue(path, `sectionKey=${sectionKey} names no section`);
    else if (sectionIndex < previousSectionIndex) addIssue(path, 'Fields must follow the order of sections');
    else previousSectionIndex = sectionIndex;
  });
}
