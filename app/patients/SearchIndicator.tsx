import { ActivityIndicator } from 'react-native-paper';

import { translate } from '@/lib/i18n';

/** Shown while the rows on screen are those of the previous search or filter. */
export function SearchIndicator() {
  return <ActivityIndicator size={18} aria-label={translate('patients.searching')} />;
}
