import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { translate } from '@/lib/i18n';

import type { PushNotifications, PushResponse, PushToken } from '../pushNotifications';
import { RING_VIBRATION_PATTERN_MS } from './ringer';

const pushDataSchema = z.object({ kind: z.string(), callRequestId: z.string() });
const pushTokenSchema = z.object({ type: z.enum(['ios', 'android']), data: z.string() });

// expo-notifications gives missing credentials and a network failure the same error code.
const MISSING_CREDENTIALS_PATTERN = /googleServicesFile|aps-environment/;

const ACTIONS: Record<string, PushResponse['action']> = {
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
  accept: 'accept',
  decline: 'decline',
};

function getPushData(notification: Notifications.Notification) {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function isCallNotification(notification: Notifications.Notification): boolean {
  return getPushData(notification)?.kind.startsWith('call_') ?? false;
}

function parsePushToken(deviceToken: Notifications.DevicePushToken): PushToken {
  const { type, data } = pushTokenSchema.parse(deviceToken);
  return { platform: type, token: data };
}

/** Runs only while the app is in the foreground, where its own screens present a call. */
async function handleNotification(notification: Notifications.Notification) {
  const shouldShow = !isCallNotification(notification);
  return {
    shouldShowBanner: shouldShow,
    shouldShowList: shouldShow,
    shouldPlaySound: shouldShow,
    shouldSetBadge: false,
  };
}

async function registerAndroidChannels() {
  // Android fixes a channel's importance and sound when it is created. Changing either takes a new ID.
  await Notifications.setNotificationChannelAsync('calls', {
    name: translate('device.callsChannel'),
    description: translate('device.callsChannelDescription'),
    importance: Notifications.AndroidImportance.MAX,
    sound: 'ringtone.wav',
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: RING_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: translate('device.updatesChannel'),
    description: translate('device.updatesChannelDescription'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function configureNotifications() {
  Notifications.setNotificationHandler({ handleNotification });
  if (Platform.OS === 'android') await registerAndroidChannels();
  // Decline opens the app too: a terminated app does not receive a background action.
  await Notifications.setNotificationCategoryAsync('incoming_call', [
    {
      identifier: 'accept',
      buttonTitle: translate('device.accept'),
      options: { opensAppToForeground: true },
    },
    {
      identifier: 'decline',
      buttonTitle: translate('device.decline'),
      options: { opensAppToForeground: true, isDestructive: true },
    },
  ]);
}

async function getPushToken() {
  try {
    return parsePushToken(await Notifications.getDevicePushTokenAsync());
  } catch (error) {
    if (error instanceof Error && MISSING_CREDENTIALS_PATTERN.test(error.message)) return null;
    throw error;
  }
}

function subscribeToTokenChanges(listener: (token: PushToken) => void) {
  const subscription = Notifications.addPushTokenListener((deviceToken) =>
    listener(parsePushToken(deviceToken)),
  );
  return () => subscription.remove();
}

async function dismissCallNotifications(callRequestId: string) {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter(isCallNotification)
      .filter((notification) => getPushData(notification)?.callRequestId === callRequestId)
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

export function createNativePushNotifications(): PushNotifications {
  let lastResponseKey: string | null = null;

  function subscribeToResponses(listener: (response: PushResponse) => void) {
    function deliverResponse({ notification, actionIdentifier }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The response that launched the app can arrive both as the stored response and as an event.
      const responseKey = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;

      const action = ACTIONS[actionIdentifier];
      const callRequestId = getPushData(notification)?.callRequestId;
      if (action && callRequestId) listener({ action, callRequestId });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    configureNotifications,
    getPushToken,
    subscribeToTokenChanges,
    subscribeToResponses,
    dismissCallNotifications,
  };
}
