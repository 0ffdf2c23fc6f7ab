import { StyleSheet, View } from 'react-native';

import { useFacilities, useOrganization } from '@/app/organization/queries';
import { Avatar } from '@/components/Avatar';
import { HeroCard } from '@/components/HeroCard';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatUserName, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

export function ProfileCard() {
  const user = useCurrentUser();
  const organization = useOrganization().data;
  const facilities = useFacilities().data?.filter(({ id }) => user.facilityIds.includes(id));

  return (
    <HeroCard>
      <Row gap={14}>
        <Avatar name={user.name} size={60} />
        <View style={styles.text}>
          <Text variant="heading">{formatUserName(user)}</Text>
          <Text variant="caption">
            {joinDetails(translate(`common.roles.${user.role}`), organization?.name)}
          </Text>
          <Text variant="caption">{user.email}</Text>
        </View>
      </Row>
      <Row isWrapping gap={6}>
        {facilities?.map(({ id, name }) => (
          <Tag key={id} icon="map-pin" label={name} />
        ))}
        {user.licensedStates.length > 0 && (
          <Tag
            tone="info"
            icon="award"
            label={translate('settings.licenses', { states: user.licensedStates.join(', ') })}
          />
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
