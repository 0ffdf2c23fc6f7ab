import * as Sentry from '@sentry/react-native';

import { ApiError } from '@/lib/api/ApiError';
import { reportError, setCrashReporter } from '@/lib/reportError';

import { startSentryCrashReporter } from './crashReporter';

// At import, the SDK starts an interval that would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual<object>('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

// The real SDK runs here, down to its call of fetch.
const envelopes: string[] = [];
let isServerReachable = true;

globalThis.fetch = jest.fn(async (_url, request) => {
  if (!isServerReachable) throw new TypeError('Network request failed');
  const body = request?.body;
  envelopes.push(typeof body === 'string' ? body : new TextDecoder().decode(body as Uint8Array));
  return new Response();
});

beforeAll(() => {
  // React Native's handler, which the SDK calls after its own, would throw the error again.
  ErrorUtils.setGlobalHandler(() => undefined);
  setCrashReporter(startSentryCrashReporter('https://key@sentry.example.test/1'));
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => {
  envelopes.length = 0;
  isServerReachable = true;
  Sentry.getIsolationScope().clear();
});

afterAll(() => Sentry.close());

/** Resolves to everything that left the device. */
async function sendReport(error: unknown): Promise<string> {
  reportError('Saving a draft', error);
  await Sentry.flush();
  return envelopes.join('\n');
}

function parseEvent(envelope: string): Sentry.Event {
  const [, , eventLine = ''] = envelope.split('\n');
  return JSON.parse(eventLine);
}

test('sends the operation, the type and the stack', async () => {
  function mergeAnswers() {
    return new RangeError('index=3');
  }

  const event = parseEvent(await sendReport(mergeAnswers()));

  expect(event.tags).toEqual({ operation: 'Saving a draft' });
  expect(event.exception?.values?.[0]?.type).toBe('RangeError');
  expect(event.exception?.values?.[0]?.stacktrace?.frames?.at(-1)?.function).toBe('mergeAnswers');
});

test("sends an API error's code", async () => {
  const event = parseEvent(await sendReport(new ApiError('revision_conflict', 409)));

  expect(event.tags?.error_code).toBe('revision_conflict');
});

test.each([
  ['a message', new Error('No chart for Alvarez')],
  [
    'a message that resembles a stack',
    new Error('Seen\n    at Alvarez (room:214:1)\nAlvarez@example.org/chart'),
  ],
  ['a cause', new Error('Failed', { cause: new Error('Alvarez') })],
  ['a name and a code', Object.assign(new Error(), { name: 'Alvarez', code: 'Alvarez' })],
  ['a thrown string', 'Alvarez'],
  ['a thrown object', { Alvarez: { familyName: 'Alvarez' } }],
])('leaves out patient data in %s', async (_description, error) => {
  const sentText = await sendReport(error);

  expect(envelopes).toHaveLength(1);
  expect(sentText).not.toContain('Alvarez');
});

test('leaves out whatever else was put on the scope', async () => {
  const scope = Sentry.getIsolationScope();
  scope.setUser({ email: 'secret@example.org' });
  scope.addBreadcrumb({ type: 'http', data: { url: '/patients?search=secret' } });
  scope.setContext('request', { headers: { Authorization: 'Bearer secret' } });
  scope.setExtra('typedText', 'secret');
  scope.setTag('patient', 'secret');
  scope.addAttachment({ filename: 'screenshot.png', data: 'secret' });

  const sentText = await sendReport(new TypeError('scope'));

  expect(envelopes).toHaveLength(1);
  expect(sentText).not.toContain('secret');
});

test('reports an uncaught error as fatal, without its message', async () => {
  await Promise.resolve(
    ErrorUtils.getGlobalHandler()(new SyntaxError('Unexpected token in "Alvarez"'), true),
  );
  await Sentry.flush();

  expect(parseEvent(envelopes.join('\n')).level).toBe('fatal');
  expect(envelopes.join('\n')).not.toContain('Alvarez');
});

test('does not report a lost connection', async () => {
  expect(await sendReport(new ApiError('network_error', null))).toBe('');
});

test('drops an event that cannot be sent, and does not retry it', async () => {
  isServerReachable = false;
  await sendReport(new EvalError('first'));
  isServerReachable = true;

  await sendReport(new URIError('second'));

  expect(envelopes.map((envelope) => parseEvent(envelope).exception?.values?.[0]?.type)).toEqual([
    'URIError',
  ]);
});

test('leaves the native SDK off, because its events bypass the allowlist', () => {
  expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
});
