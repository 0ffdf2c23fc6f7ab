import { VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { translate } from '@/lib/i18n';

import type { VitalsCapture } from './useVitalsCapture';

const STATUS_ICONS = { saved: 'check', unsaved: 'edit-2' } as const;

/** Wraps instead of scrolling, so that every type of the set and its status stay in view. */
export function TypeChips({ capture }: { capture: VitalsCapture }) {
  function getStatus(type: VitalType) {
    if (capture.hasUnsavedValue(type)) return type === capture.type ? null : 'unsaved';
    return capture.savedReadings.some((reading) => reading.type === type) ? 'saved' : null;
  }

  return (
    <Row role="radiogroup" gap={6} isWrapping>
      {VITAL_TYPES.map((type) => {
        const name = translate(`clinical.vitalAbbreviations.${type}`);
        const status = getStatus(type);
        return (
          <Chip
            key={type}
            label={name}
            accessibilityLabel={status ? translate(`vitals.capture.typeStatuses.${status}`, { name }) : name}
            icon={status ? STATUS_ICONS[status] : undefined}
            isSelected={type === capture.type}
            onPress={() => capture.selectType(type)}
          />
        );
      })}
    </Row>
  );
}
