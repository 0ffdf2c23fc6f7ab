export const settings = {
  licenses: 'Licensed in %{states}',
  units: 'Units',
  unitSystems: { us: 'US (°F, lb)', metric: 'Metric (°C, kg)' },
  support: 'Support',
  supportHours: { business: 'Business hours', '24x7': 'Any time, day or night' },
  callSupport: 'Call support',
  emailSupport: 'Email support',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Tendline?',
  signOutMessage: 'This device will stop ringing for your calls.',
  openRequestWarning:
    'Your request is still open, and only you can join its visit. Wait for it or cancel it, or ask a colleague to send a new one.',
  unsentWarning: {
    one: '1 item has not been sent. It stays on this device until you sign in here again. Switch user instead, and it keeps uploading.',
    other:
      '%{count} items have not been sent. They stay on this device until you sign in here again. Switch user instead, and they keep uploading.',
  },
  emailFailed: 'This device has no mail app. Write to %{email} from another.',
  version: 'Tendline %{version}',
};
