import sumBy from 'lodash/sumBy';

import { Banner } from '@/components/Banner';
import { useStoredAccounts, useUnsentCounts } from '@/context/AuthenticationContext';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

/** Counts every account's unsent items, by author and never by patient. Renders nothing without any. */
export function UnsentCountsBanner() {
  const getUnsentCount = useUnsentCounts();
  const authors = useStoredAccounts()
    .accounts.map(({ userId, name, token }) => ({
      name,
      isSignedIn: token !== null,
      count: getUnsentCount(userId),
    }))
    .filter(({ count }) => count > 0);
  if (authors.length === 0) return null;

  const details = authors.map(({ name, isSignedIn, count }) =>
    translate(isSignedIn ? 'lock.unsentOfUser' : 'lock.unsentOfSignedOutUser', { name, count }),
  );
  return (
    <Banner
      tone="warning"
      icon="upload-cloud"
      title={translate('lock.unsentOnDevice', { count: sumBy(authors, 'count') })}
      detail={joinDetails(...details)}
    />
  );
}
