import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';

import { useOrganization } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { DialFailureBanner } from '@/components/DialFailureBanner';
import { GroupLabel } from '@/components/GroupLabel';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useDialer } from '@/hooks/useDialer';
import { formatPhoneNumber, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

export function SupportSection() {
  const organization = useOrganization().data;
  const { dialNumber, failedNumber } = useDialer();
  const composeEmail = useMutation({ mutationFn: (email: string) => Linking.openURL(`mailto:${email}`) });
  if (!organization) return null;

  const { phone, email } = organization.supportContact;
  if (!phone && !email) return null;
  const hours = translate(`settings.supportHours.${organization.supportTier}`);

  return (
    <>
      <GroupLabel title={translate('settings.support')} />
      <ListCard>
        {phone && (
          <ListRow
            leading={<IconTile icon="phone" />}
            title={translate('settings.callSupport')}
            subtitle={joinDetails(formatPhoneNumber(phone), hours)}
            onPress={() => dialNumber(phone)}
          />
        )}
        {email && (
          <ListRow
            leading={<IconTile icon="mail" />}
            title={translate('settings.emailSupport')}
            subtitle={email}
            onPress={() => composeEmail.mutate(email)}
          />
        )}
      </ListCard>
      <DialFailureBanner phoneNumber={failedNumber} />
      {composeEmail.isError && (
        <Banner tone="warning" icon="mail" title={translate('settings.emailFailed', { email })} />
      )}
    </>
  );
}
