import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushNotifications } from './pushNotifications';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const OFFER_DATA = { kind: 'call_offer', callRequestId: 'request-1' };

function buildNotification(data: Record<string, unknown>, identifier = 'push-1'): Notifications.Notification {
  const content = {
    title: 'Tendline',
    subtitle: null,
    body: null,
    categoryIdentifier: null,
    sound: null,
    data,
  };
  return { date: 0, request: { identifier, content, trigger: null } };
}

function subscribeToResponses() {
  const listener = jest.fn();
  createNativePushNotifications().subscribeToResponses(listener);
  return listener;
}

function emitResponse(actionIdentifier: string, data: Record<string, unknown> = OFFER_DATA) {
  const [listener] = library.addNotificationResponseReceivedListener.mock.lastCall ?? [];
  listener?.({ actionIdentifier, notification: buildNotification(data) });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('configuration', () => {
  beforeEach(() => createNativePushNotifications().configureNotifications());

  test('gives the calls channel maximum importance and the ringtone', () => {
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'calls',
      expect.objectContaining({ importance: Notifications.AndroidImportance.MAX, sound: 'ringtone.wav' }),
    );
  });

  test('registers the updates channel', () => {
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'updates',
      expect.objectContaining({ name: 'Updates' }),
    );
  });

  test('registers Accept and Decline, which both open the app', () => {
    expect(library.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
      'incoming_call',
      [
        { identifier: 'accept', buttonTitle: 'Accept', options: { opensAppToForeground: true } },
        { identifier: 'decline', buttonTitle: 'Decline', options: { opensAppToForeground: true } },
      ],
    ]);
  });

  test.each([
    ['call_offer', false],
    ['call_accepted', false],
    ['notification', true],
  ])('in the foreground, kind=%s has shouldShowBanner=%s', async (kind, shouldShowBanner) => {
    const [handler] = library.setNotificationHandler.mock.lastCall ?? [];

    const behavior = await handler?.handleNotification(buildNotification({ ...OFFER_DATA, kind }));

    expect(behavior).toMatchObject({ shouldShowBanner, shouldPlaySound: shouldShowBanner });
  });
});

describe('token', () => {
  test('returns the device token with its platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

    expect(await createNativePushNotifications().getPushToken()).toEqual({
      platform: 'android',
      token: 'fcm-token',
    });
  });

  test.each([
    'Unable to get Firebase Messaging instance. Did you configure `googleServicesFile` path in app config?',
    'no valid “aps-environment” entitlement string found for application',
  ])('returns null for missing credentials: %s', async (message) => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error(message));

    expect(await createNativePushNotifications().getPushToken()).toBeNull();
  });

  test('rejects for any other failure', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(createNativePushNotifications().getPushToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });

  test('reports a changed token', () => {
    const listener = jest.fn();
    createNativePushNotifications().subscribeToTokenChanges(listener);

    library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'apns-token' });

    expect(listener).toHaveBeenCalledWith({ platform: 'ios', token: 'apns-token' });
  });
});

describe('responses', () => {
  test.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['accept', 'accept'],
    ['decline', 'decline'],
  ])('maps actionIdentifier=%s to %s', (actionIdentifier, action) => {
    const listener = subscribeToResponses();

    emitResponse(actionIdentifier);

    expect(listener.mock.calls).toEqual([[{ action, callRequestId: 'request-1' }]]);
  });

  test('ignores a notification without a callRequestId', () => {
    const listener = subscribeToResponses();

    emitResponse('accept', {});

    expect(listener).not.toHaveBeenCalled();
  });

  describe('on a cold start', () => {
    beforeEach(() => {
      const notification = buildNotification(OFFER_DATA);
      library.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'accept', notification });
    });

    test('delivers and clears the stored response', () => {
      const listener = subscribeToResponses();

      expect(listener).toHaveBeenCalledWith({ action: 'accept', callRequestId: 'request-1' });
      expect(library.clearLastNotificationResponse).toHaveBeenCalled();
    });

    test('ignores the same response when it also arrives as an event', () => {
      const listener = subscribeToResponses();

      emitResponse('accept');

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });
});

test("dismisses only the given request's call notifications", async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification(OFFER_DATA, 'offer'),
    buildNotification({ ...OFFER_DATA, callRequestId: 'request-2' }, 'other-offer'),
    buildNotification({ ...OFFER_DATA, kind: 'notification' }, 'missed-notice'),
  ]);

  await createNativePushNotifications().dismissCallNotifications('request-1');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['offer']]);
});
