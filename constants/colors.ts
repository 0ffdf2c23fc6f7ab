/** A foreground that keeps a contrast of 4.5:1 on its container, and a border for cards of that tone. */
interface ToneColors {
  foreground: string;
  container: string;
  border: string;
}

export type Tone = 'primary' | 'critical' | 'warning' | 'info' | 'neutral' | 'inverse';

const tones: Record<Tone, ToneColors> = {
  primary: { foreground: '#166534', container: '#DCFCE7', border: '#BBF7D0' },
  critical: { foreground: '#B91C1C', container: '#FEE2E2', border: '#FCA5A5' },
  warning: { foreground: '#92400E', container: '#FEF3C7', border: '#FCD34D' },
  info: { foreground: '#0369A1', container: '#E0F2FE', border: '#7DD3FC' },
  neutral: { foreground: '#334155', container: '#F1F5F9', border: '#CBD5E1' },
  inverse: { foreground: '#FFFFFF', container: '#1E293B', border: '#1E293B' },
};

const palette = {
  background: '#FAFFFE',
  surface: '#FFFFFF',
  selectedSurface: '#EEF9F1',
  criticalSurface: '#FFF7F7',
  heading: '#14532D',
  text: '#1F2937',
  secondaryText: '#4B5563',
  placeholder: '#6B7280',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  accent: '#16A34A',
  critical: tones.critical.foreground,
  warning: tones.warning.foreground,
  border: '#BBF7D0',
  divider: '#E3F3E9',
  track: '#E5E7EB',
  decoration: '#E0FBE9',
  pressed: 'rgba(20, 83, 45, 0.14)',
  shadow: 'rgba(22, 163, 74, 0.16)',
  backdrop: 'rgba(15, 23, 42, 0.48)',

  normalBand: '#86EFAC',
  warningMarker: '#D97706',

  tabBar: '#14532D',
  tabIndicator: 'rgba(255, 255, 255, 0.16)',
  onTabBar: '#FFFFFF',
  onTabBarInactive: '#A7DDB8',

  callBackground: '#0F172A',
  callGradientStart: '#14532D',
  callControl: '#334155',
  callCard: 'rgba(255, 255, 255, 0.09)',
  callAccept: '#15803D',
  callEnd: '#DC2626',
  onCall: '#FFFFFF',
  onCallSecondary: '#CBD5E1',
  onCallCritical: '#FCA5A5',
  onCallWarning: '#FCD34D',
};

export const lightColors = { ...palette, tones };

export type Colors = typeof lightColors;
export type ColorName = keyof typeof palette;
