import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useNow } from '@/hooks/useNow';
import { translate } from '@/lib/i18n';

function getDayPeriod(hour: number) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

interface GreetingCardProps {
  summary: string;
  /** The role's main controls. */
  children: ReactNode;
}

export function GreetingCard({ summary, children }: GreetingCardProps) {
  const isTablet = useIsTablet();
  const [firstName] = useCurrentUser().name.split(' ');
  const dayPeriod = getDayPeriod(new Date(useNow(60_000)).getHours());
  return (
    <HeroCard style={isTablet && styles.wideCard}>
      <View style={isTablet && styles.wideText}>
        <Text variant="label" color="secondaryText">
          {translate(`home.greetings.${dayPeriod}`)}
        </Text>
        <Text variant="title">{firstName}</Text>
        {/* The space holds the line while the summary loads, so that the controls do not move under a finger. */}
        <Text color="secondaryText">{summary || ' '}</Text>
      </View>
      <View style={[styles.controls, isTablet && styles.wideControls]}>{children}</View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10 },
  wideCard: { flexDirection: 'row', alignItems: 'center', padding: 28 },
  wideText: { flex: 1 },
  wideControls: { width: 320 },
});
