import { VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { Row } from '@/components/Row';
import { translate } from '@/lib/i18n';

import type { VitalsCapture } from './useVitalsCapture';

const STATUS_ICONS = { saved: 'check', unsaved: 'edit-2' } as const;
const MIN_TWO_ROW_WIDTH = 375;

/** Every type stays in view where two rows hold them. A third row would push the value under the keyboard. */
export function TypeChips({ capture }: { capture: VitalsCapture }) {
  const { width, fontScale } = useWindowDimensions();
  const isWrapping = width / fontScale >= MIN_TWO_ROW_WIDTH;

  function getStatus(type: VitalType) {
    if (capture.hasUnsavedValue(type)) return type === capture.type ? null : 'unsaved';
    return capture.savedReadings.some((reading) => reading.type === type) ? 'saved' : null;
  }

  const chips = (
    <Row role="radiogroup" gap={6} isWrapping={isWrapping}>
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
  return isWrapping ? chips : <ChipScroller>{chips}</ChipScroller>;
}
