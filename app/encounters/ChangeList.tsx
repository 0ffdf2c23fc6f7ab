import { View } from 'react-native';

import { Text } from '@/components/Text';
import { fontFamilies } from '@/constants/typography';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { NoteChange } from '@/lib/encounters/noteChanges';
import { getTextDiff, type TextDiff, type TextSegment } from '@/lib/encounters/textDiff';
import { translate } from '@/lib/i18n';

function getChangeDiff({ before, after, isFreeText }: NoteChange): TextDiff {
  if (isFreeText && before !== null && after !== null) return getTextDiff(before, after);
  const markWhole = (text: string | null) => (text === null ? [] : [{ text, isChanged: true }]);
  return { before: markWhole(before), after: markWhole(after) };
}

/** Each changed field before and after. Removed words are struck through, and added words bold. */
export function ChangeList({ changes }: { changes: NoteChange[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {changes.map((change) => {
        const { before, after } = getChangeDiff(change);
        return (
          <View key={change.key} style={styles.change}>
            <Text role="heading" variant="label">
              {change.label}
            </Text>
            <ChangeSide side="before" segments={before} />
            <ChangeSide side="after" segments={after} />
          </View>
        );
      })}
    </View>
  );
}

function ChangeSide({ side, segments }: { side: keyof TextDiff; segments: TextSegment[] }) {
  const styles = useStyles();
  const isBefore = side === 'before';
  const color = isBefore ? 'secondaryText' : 'text';
  return (
    <View accessible style={[styles.side, !isBefore && styles.afterSide]}>
      <Text variant="overline">{translate(`encounters.changes.${side}`)}</Text>
      {segments.length === 0 ? (
        <Text color="placeholder">{translate('forms.notAnswered')}</Text>
      ) : (
        <Text selectable color={color}>
          {segments.map(({ text, isChanged }, index) =>
            isChanged ? (
              <Text key={index} style={isBefore ? styles.removed : styles.added}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 16 },
  change: { gap: 6 },
  side: { paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.tones.neutral.border },
  afterSide: { borderLeftColor: colors.accent },
  removed: {
    color: colors.tones.neutral.foreground,
    backgroundColor: colors.track,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.tones.primary.foreground,
    backgroundColor: colors.tones.primary.container,
    fontFamily: fontFamilies.extraBold,
  },
}));
