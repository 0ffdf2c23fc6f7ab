import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsReadOnly, useOrganization } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { GroupLabel } from '@/components/GroupLabel';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { DEFAULT_IDLE_LOCK_MINUTES } from '@/lib/lock/idleLock';

import { useUpdateIdleLockMinutes } from './queries';

const MINUTE_OPTIONS = [1, 2, 5, 10, 15, 30];

export function LockSettingsScreen() {
  const query = useOrganization();
  return (
    <Screen header={<ScreenHeader title={translate('lock.idle.title')} />} onRefresh={query.refetch}>
      <ReadOnlyBanner />
      <Card>
        <Row gap={12} style={styles.explanation}>
          <IconTile icon="lock" />
          <View style={styles.text}>
            <Text variant="item">{translate('lock.idle.headline')}</Text>
            <Text variant="caption">{translate('lock.idle.explanation')}</Text>
          </View>
        </Row>
      </Card>
      <QueryBoundary query={query}>
        {({ idleLockMinutes }) => <MinuteOptions savedMinutes={idleLockMinutes} />}
      </QueryBoundary>
    </Screen>
  );
}

function MinuteOptions({ savedMinutes }: { savedMinutes: number }) {
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const update = useUpdateIdleLockMinutes();
  const isDisabled = isReadOnly || update.isPending;

  function renderOption(minutes: number) {
    const isSaved = minutes === savedMinutes;
    const indicator =
      update.isPending && update.variables === minutes ? (
        <ActivityIndicator aria-hidden size={22} />
      ) : (
        <Icon
          name={isSaved ? 'check-circle' : 'circle'}
          size={22}
          color={isSaved ? colors.primary : colors.placeholder}
        />
      );
    return (
      <ListRow
        key={minutes}
        role="radio"
        aria-checked={isSaved}
        aria-disabled={isDisabled}
        isSelected={isSaved}
        title={translate('lock.idle.minutes', { count: minutes })}
        titleTag={minutes === DEFAULT_IDLE_LOCK_MINUTES && <Tag label={translate('lock.idle.default')} />}
        trailing={indicator}
        onPress={() => {
          if (!isDisabled && !isSaved) update.mutate(minutes);
        }}
      />
    );
  }

  return (
    <>
      <GroupLabel title={translate('lock.idle.groupLabel')} />
      <ErrorBanner error={update.error} />
      <View role="radiogroup" aria-label={translate('lock.idle.groupLabel')}>
        <ListCard>{sortBy(union(MINUTE_OPTIONS, [savedMinutes])).map(renderOption)}</ListCard>
      </View>
      <Text variant="caption">{translate('lock.idle.scope')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
