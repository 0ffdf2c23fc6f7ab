import type { FieldType } from '@tendline/clinical-rules';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import type { FormTemplate } from '@/lib/api/types';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  yesno: 'toggle-right',
  choice: 'disc',
  multi: 'check-square',
  text: 'align-left',
  number: 'hash',
  date: 'calendar',
  vitals: 'activity',
};

export const STATUS_APPEARANCES: Record<FormTemplate['status'], { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-3', tone: 'info' },
  published: { icon: 'file-text', tone: 'primary' },
  retired: { icon: 'archive', tone: 'neutral' },
};
