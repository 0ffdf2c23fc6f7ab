import { hasOptions, type FormDefinition, type FormField } from '@tendline/clinical-rules';

import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

const MAX_LISTED_LABEL_COUNT = 3;

function describeRange({ min, max, unit }: FormField): string {
  if (min === undefined && max === undefined) return unit ?? '';
  const bounds = min === undefined ? 'max' : max === undefined ? 'min' : 'both';
  return translate(`templates.field.ranges.${bounds}`, { min, max, unit: unit ?? '' }).trim();
}

/** "Number · 0 to 10 cm · Required" */
export function describeField(field: FormField): string {
  const { type, options = [], vitalType, required } = field;
  return joinDetails(
    translate(`templates.types.${type}.name`),
    hasOptions(type) && translate('templates.options.count', { count: options.length }),
    type === 'number' && describeRange(field),
    type === 'vitals' && vitalType && translate(`clinical.vitalNames.${vitalType}`),
    required && translate('templates.field.required'),
  );
}

/** "3 sections · 12 questions" */
export function describeSize({ sections, fields }: FormDefinition): string {
  return joinDetails(
    translate('templates.section.count', { count: sections.length }),
    translate('templates.field.count', { count: fields.length }),
  );
}

/** “Where?”, “When?”, “Who?” and 2 more */
export function listLabels(labels: string[]): string {
  const list = labels
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((text) => translate('templates.quoted', { text }))
    .join(', ');
  const count = labels.length - MAX_LISTED_LABEL_COUNT;
  return count > 0 ? translate('templates.andMore', { list, count }) : list;
}
