import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStoredAccounts, useUnsentCounts } from '@/context/AuthenticationContext';
import type { Account } from '@/lib/accounts/accountStorage';
import { canUsePin } from '@/lib/accounts/unlockMethods';
import { formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { AuthFrame } from './AuthFrame';
import { useListedAccounts } from './useListedAccounts';

interface AccountListScreenProps {
  onSelectAccount: (userId: string) => void;
  onSelectSomeoneElse: () => void;
  onBack?: () => void;
}

function describeAccount(account: Account, activeUserId: string | null): string {
  if (account.userId === activeUserId) return translate('lock.accounts.current');
  if (account.token === null) return translate('lock.accounts.signedOut');
  return translate(canUsePin(account) ? 'lock.accounts.needsPin' : 'lock.accounts.needsPassword');
}

export function AccountListScreen({ onSelectAccount, onSelectSomeoneElse, onBack }: AccountListScreenProps) {
  const { activeUserId } = useStoredAccounts();
  const accounts = useListedAccounts();
  const getUnsentCount = useUnsentCounts();

  function renderAccount(account: Account) {
    const count = getUnsentCount(account.userId);
    return (
      <ListRow
        key={account.userId}
        leading={<Avatar name={account.name} />}
        title={formatUserName(account)}
        titleTag={count > 0 && <Tag tone="warning" label={translate('lock.unsentCount', { count })} />}
        subtitle={describeAccount(account, activeUserId)}
        onPress={() => onSelectAccount(account.userId)}
      />
    );
  }

  return (
    <AuthFrame onBack={onBack}>
      <View style={styles.heading}>
        <Logo size={52} />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {translate('lock.accounts.title')}
        </Text>
        <Text color="secondaryText" isCentered>
          {translate('lock.accounts.detail')}
        </Text>
      </View>
      {accounts.length > 0 && <ListCard>{accounts.map(renderAccount)}</ListCard>}
      <ListCard>
        <ListRow
          leading={<IconTile icon="user-plus" size={44} isRound isFilled />}
          title={translate('lock.accounts.someoneElse')}
          subtitle={translate('lock.accounts.someoneElseDetail')}
          onPress={onSelectSomeoneElse}
        />
      </ListCard>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, marginBottom: 8 },
  title: { marginTop: 12 },
});
