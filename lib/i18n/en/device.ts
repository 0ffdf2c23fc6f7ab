export const device = {
  callsChannel: 'Calls',
  callsChannelDescription: 'Incoming calls, and a clinician answering your request',
  updatesChannel: 'Updates',
  updatesChannelDescription: 'Missed and escalated requests',
  accept: 'Accept',
  decline: 'Decline',
  denied: {
    bluetooth: {
      title: 'Bluetooth is off for Tendline',
      message: 'Allow it to read your cuff and oximeter. You can still type readings.',
    },
    camera: { title: 'Camera access is off', message: 'Nobody can see you. You can still be heard.' },
    microphone: {
      title: 'Microphone access is off',
      message: 'Nobody can hear you without it. Allow it in Settings, then come back to join.',
    },
    notifications: {
      title: 'Notifications are off',
      message: 'Calls will not ring while Tendline is closed.',
    },
  },
  recovery: {
    appTitle: 'Tendline ran into a problem',
    screenTitle: 'This screen ran into a problem',
    message: 'Readings and drafts that you saved are safe. If it happens again, tell your administrator.',
    emergency: 'In an emergency, call 911.',
    restart: 'Restart Tendline',
    goBack: 'Go back',
  },
};
