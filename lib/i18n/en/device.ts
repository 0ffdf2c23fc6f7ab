export const device = {
  callsChannel: 'Calls',
  callsChannelDescription: 'Incoming calls, and a clinician answering your request',
  updatesChannel: 'Updates',
  updatesChannelDescription: 'Missed and escalated requests',
  accept: 'Accept',
  decline: 'Decline',
};
