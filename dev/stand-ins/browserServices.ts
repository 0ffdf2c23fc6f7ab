import { Asset } from 'expo-asset';

import ringtone from '@/assets/sounds/ringtone.wav';
import { reportError } from '@/lib/reportError';
import type { Services } from '@/services';
import type { Biometrics } from '@/services/biometrics';
import type { Dialer } from '@/services/dialer';
import { createNativeConnectivity } from '@/services/native/connectivity';
import { nativeCryptography } from '@/services/native/cryptography';
import { serverSubscriptionStatus } from '@/services/native/subscriptionStatus';
import type { PermissionName, Permissions } from '@/services/permissions';
import type { PushNotifications } from '@/services/pushNotifications';
import type { Ringer } from '@/services/ringer';
import type { ScreenProtection } from '@/services/screenProtection';
import type { SecureStorage } from '@/services/secureStorage';

import { browserCallTransport } from './browserCallTransport';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharing, createBrowserFiles } from './browserFiles';

const STORAGE_KEY_PREFIX = 'keychain.';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
};

/** Sets `data-dialed-number` on the `html` element, where a Playwright test reads it. */
const dialer: Dialer = {
  async dialNumber(phoneNumber) {
    document.documentElement.dataset.dialedNumber = phoneNumber;
    console.info(`A phone would now dial ${phoneNumber}`);
  },
};

/** Absent, unless localStorage has `biometricType` set to `face` or `fingerprint`. The prompt is a confirm dialog. */
const biometrics: Biometrics = {
  async getBiometricType() {
    const biometricType = localStorage.getItem('biometricType');
    return biometricType === 'face' || biometricType === 'fingerprint' ? biometricType : null;
  },
  authenticate: async (promptMessage) => confirm(promptMessage),
};

/** A browser cannot block screenshots. */
const screenProtection: ScreenProtection = {
  startProtection: () => () => undefined,
  allowVideo: () => () => undefined,
};

/** In the 'prompt' state, the browser asks when the stream is opened. */
async function hasPermission(name: PermissionName): Promise<boolean> {
  if (name === 'notifications') return localStorage.getItem('notificationPermission') !== 'denied';
  const { state } = await navigator.permissions.query({ name });
  return state !== 'denied';
}

const permissions: Permissions = {
  requestPermission: hasPermission,
  hasPermission,
  openSettings: async () => alert("Change this site's permissions from the browser's address bar."),
};

/** Behaves as a build without push credentials. */
const pushNotifications: PushNotifications = {
  configureNotifications: async () => undefined,
  getPushToken: async () => null,
  subscribeToTokenChanges: () => () => undefined,
  subscribeToResponses: () => () => undefined,
  dismissCallNotifications: async () => undefined,
};

function createRinger(): Ringer {
  const audio = new Audio(Asset.fromModule(ringtone).uri);
  audio.loop = true;
  return {
    startRinging() {
      audio.play().catch((error: unknown) => reportError('Ringtone playback', error));
    },
    stopRinging() {
      audio.pause();
      audio.currentTime = 0;
    },
  };
}

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    biometrics,
    callTransport: browserCallTransport,
    // NetInfo and expo-crypto have browser implementations of their own.
    connectivity: createNativeConnectivity(apiUrl),
    cryptography: nativeCryptography,
    DateTimePicker: BrowserDateTimePicker,
    dialer,
    files: createBrowserFiles(),
    fileSharing: browserFileSharing,
    permissions,
    pushNotifications,
    ringer: createRinger(),
    screenProtection,
    secureStorage,
    subscriptionStatus: serverSubscriptionStatus,
  };
}
