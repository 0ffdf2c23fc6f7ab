import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import { FakeSubscriptionStatus } from '@/dev/stand-ins/FakeSubscriptionStatus';
import { createEmitter } from '@/lib/createEmitter';
import type { Services } from '@/services';
import type { Cryptography } from '@/services/cryptography';
import type { Dialer } from '@/services/dialer';
import type { PermissionName, Permissions } from '@/services/permissions';
import type { PushNotifications, PushResponse, PushToken } from '@/services/pushNotifications';
import type { Ringer } from '@/services/ringer';
import type { SecureStorage } from '@/services/secureStorage';

import { FakeCallTransport } from './fakeCallTransport';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import {
  FakeBiometrics,
  FakeConnectivity,
  FakeFiles,
  FakeFileSharing,
  FakeScreenProtection,
} from './fakeDeviceServices';

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  hashText: async (text) => createHash('sha256').update(text).digest('base64'),
  generateKey: async () => randomBytes(KEY_BYTE_COUNT).toString('base64'),
  async encryptText(plaintext, key) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    const parts = [iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decryptText(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const iv = bytes.subarray(0, IV_BYTE_COUNT);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const parts = [decipher.update(bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};

class FakeDialer implements Dialer {
  readonly dialedNumbers: string[] = [];
  hasTelephone = true;

  dialNumber = async (phoneNumber: string) => {
    if (!this.hasTelephone) throw new Error('The device has no telephone app');
    this.dialedNumbers.push(phoneNumber);
  };
}

class FakePermissions implements Permissions {
  readonly deniedNames = new Set<PermissionName>();
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  requestPermission = async (name: PermissionName) => {
    this.requestedNames.push(name);
    return !this.deniedNames.has(name);
  };

  hasPermission = async (name: PermissionName) => !this.deniedNames.has(name);

  openSettings = async () => {
    this.openSettingsCount += 1;
  };
}

class FakePushNotifications implements PushNotifications {
  isConfigured = false;
  pushToken: PushToken | null = null;
  /** Set before rendering to start the app from a notification. */
  launchResponse: PushResponse | null = null;
  readonly dismissedCallRequestIds: string[] = [];
  private readonly tokenEmitter = createEmitter<PushToken>();
  private readonly responseEmitter = createEmitter<PushResponse>();

  configureNotifications = async () => {
    this.isConfigured = true;
  };

  getPushToken = async () => this.pushToken;

  subscribeToTokenChanges = this.tokenEmitter.subscribe;

  subscribeToResponses = (listener: (response: PushResponse) => void) => {
    const { launchResponse } = this;
    this.launchResponse = null;
    if (launchResponse) listener(launchResponse);
    return this.responseEmitter.subscribe(listener);
  };

  dismissCallNotifications = async (callRequestId: string) => {
    this.dismissedCallRequestIds.push(callRequestId);
  };

  emitToken(token: PushToken) {
    this.pushToken = token;
    this.tokenEmitter.emit(token);
  }

  emitResponse(response: PushResponse) {
    this.responseEmitter.emit(response);
  }
}

class FakeRinger implements Ringer {
  isRinging = false;

  startRinging = () => {
    this.isRinging = true;
  };

  stopRinging = () => {
    this.isRinging = false;
  };
}

class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    // expo-secure-store rejects any other key on a device.
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} has a character outside [A-Za-z0-9_.-]`);
    this.items.set(key, value);
  };

  removeItem = async (key: string) => {
    this.items.delete(key);
  };
}

/** In-memory services whose public fields a test sets and inspects. */
export function createFakeServices(apiUrl: string) {
  return {
    apiUrl,
    biometrics: new FakeBiometrics(),
    callTransport: new FakeCallTransport(),
    connectivity: new FakeConnectivity(),
    cryptography: nodeCryptography,
    DateTimePicker: FakeDateTimePicker,
    dialer: new FakeDialer(),
    files: new FakeFiles(),
    fileSharing: new FakeFileSharing(),
    permissions: new FakePermissions(),
    pushNotifications: new FakePushNotifications(),
    ringer: new FakeRinger(),
    screenProtection: new FakeScreenProtection(),
    secureStorage: new FakeSecureStorage(),
    subscriptionStatus: new FakeSubscriptionStatus(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
