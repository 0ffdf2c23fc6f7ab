import { translate, type TextKey } from '@/lib/i18n';

export const DEFAULT_TIMEZONE = 'America/New_York';

const TIMEZONE_NAME_KEYS: Partial<Record<string, TextKey>> = {
  'America/New_York': 'queues.timezones.eastern',
  'America/Chicago': 'queues.timezones.central',
  'America/Denver': 'queues.timezones.mountain',
  'America/Phoenix': 'queues.timezones.arizona',
  'America/Los_Angeles': 'queues.timezones.pacific',
  'America/Anchorage': 'queues.timezones.alaska',
  'Pacific/Honolulu': 'queues.timezones.hawaii',
  'America/Puerto_Rico': 'queues.timezones.atlantic',
  'Pacific/Guam': 'queues.timezones.guam',
  'Pacific/Pago_Pago': 'queues.timezones.samoa',
};

/** "Eastern Time". A zone without a common name is named after its city: "Detroit Time". */
export function getTimezoneName(timezone: string): string {
  const nameKey = TIMEZONE_NAME_KEYS[timezone];
  const city = timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return translate(nameKey ?? 'queues.timezones.city', { city });
}

/** The time zones of the United States, followed by any other among `extraTimezones`. */
export function getTimezoneOptions(extraTimezones: string[]) {
  const timezones = new Set([...Object.keys(TIMEZONE_NAME_KEYS), ...extraTimezones]);
  return [...timezones].map((value) => ({ value, label: getTimezoneName(value) }));
}
