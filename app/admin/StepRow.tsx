import { View } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { describeStepTarget, formatWaitTime } from '@/lib/queues/describeStep';
import type { StepValues } from '@/lib/queues/queueForm';

import { StepEditor, type StepEditorProps } from './StepEditor';
import { useExpansion } from './useExpansion';

interface StepRowProps extends StepEditorProps {
  step: StepValues;
  hasError: boolean;
}

export function StepRow({ step, hasError, ...editorProps }: StepRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const isNewStep = !step.toQueueId && !step.toPhone;
  const { isExpanded, toggleExpansion } = useExpansion(hasError, isNewStep);
  const position = editorProps.index + 1;
  const wait = translate('queues.steps.after', { duration: formatWaitTime(step.afterSec) });
  const target = describeStepTarget(step, editorProps.otherQueues);

  return (
    <>
      <ListRow
        aria-label={translate('queues.steps.label', { position, wait, target })}
        aria-expanded={isReadOnly ? undefined : isExpanded}
        leading={
          <View style={styles.position}>
            <Text variant="item" color="primary" maxFontSizeMultiplier={1.3}>
              {position}
            </Text>
          </View>
        }
        title={wait}
        subtitle={target}
        trailing={
          !isReadOnly && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
          )
        }
        isSelected={isExpanded}
        onPress={isReadOnly ? undefined : toggleExpansion}
      />
      {isExpanded && !isReadOnly && <StepEditor {...editorProps} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tones.primary.container,
    borderRadius: radii.tile,
  },
}));
