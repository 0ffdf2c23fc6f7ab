export type PushKind = 'call_offer' | 'call_accepted' | 'call_ended' | 'notification';

/** Passes through Apple's and Google's servers and shows on a lock screen, so it holds no patient data. */
export interface PushMessage {
  data: { kind: PushKind; callRequestId: string } | { kind: 'notification'; encounterId: string };
  title: string;
  body: string;
  /** Rings on the app's call channel, instead of arriving as an update. */
  isCall: boolean;
  /** The app's category of notification actions. */
  category?: 'incoming_call';
  /** After this time the message is neither retried nor delivered. */
  expiresAtMs: number;
}

export const RINGTONE_FILE_NAME = 'ringtone.wav';

const UPDATE_TTL_MS = 60 * 60_000;

const TEXTS = {
  call_offer: ['Incoming call', 'Open Tendline to answer.'],
  call_accepted: ['Your call was answered', 'Open Tendline to join the visit.'],
  call_ended: ['Call no longer ringing', 'It was answered, cancelled or passed on.'],
  request_missed: ['Nobody answered a request', 'Open Tendline to try again or call by phone.'],
  request_escalated: ['Your request was escalated', 'Open Tendline to see the next step.'],
  offer_missed: ['Missed call', 'A request rang you and was not answered.'],
  site_call_missed: ['Missed call', 'A clinician called your facility.'],
  encounter_signed: ['A note was signed', 'Open Tendline to read the plan.'],
  encounter_amended: ['A signed note was amended', 'Open Tendline to see what changed.'],
} as const;

type CallTopic = 'call_offer' | 'call_accepted';
type EncounterTopic = 'encounter_signed' | 'encounter_amended';
export type UpdateTopic = Exclude<keyof typeof TEXTS, CallTopic | EncounterTopic>;

/** On the device, a message replaces the previous one with the same ID. */
export function getCollapseId({ data }: PushMessage): string {
  return 'callRequestId' in data ? data.callRequestId : data.encounterId;
}

export function buildCallMessage(kind: CallTopic, callRequestId: string, expiresAtMs: number): PushMessage {
  const [title, body] = TEXTS[kind];
  const category = kind === 'call_offer' ? 'incoming_call' : undefined;
  return { data: { kind, callRequestId }, title, body, isCall: true, category, expiresAtMs };
}

export function buildUpdateMessage(topic: UpdateTopic, callRequestId: string, nowMs: number): PushMessage {
  const [title, body] = TEXTS[topic];
  const kind = topic === 'call_ended' ? topic : 'notification';
  return { data: { kind, callRequestId }, title, body, isCall: false, expiresAtMs: nowMs + UPDATE_TTL_MS };
}

export function buildEncounterMessage(
  topic: EncounterTopic,
  encounterId: string,
  nowMs: number,
): PushMessage {
  const [title, body] = TEXTS[topic];
  const data = { kind: 'notification', encounterId } as const;
  return { data, title, body, isCall: false, expiresAtMs: nowMs + UPDATE_TTL_MS };
}
