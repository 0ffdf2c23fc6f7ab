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
  version: 'Tendline %{version}',
};
