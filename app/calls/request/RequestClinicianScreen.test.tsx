import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { StackRoutes } from '@/app/navigation/routes';
import { buildOrganization, buildPatient, QUEUE_ID } from '@/test/builders';
import { buildCallRequest, buildQueue, FALLBACK_PHONE } from '@/test/callBuilders';
import { openScreen, pressControl, renderApp, renderSignedOutApp, signIn } from '@/test/renderApp';
import { getRouteNames } from '@/test/renderVisit';

const patient = buildPatient({ codeStatus: 'dnr' });
const CREATE_LINE = 'POST /call-requests';
const PREFILLED = { reason: 'SpO₂ 82 %', urgency: 'urgent' } as const;

async function renderForm(
  params: Partial<StackRoutes['RequestClinician']> = PREFILLED,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const environment = await renderApp({ patients: [patient], queues: [buildQueue()], ...options });
  await openScreen('RequestClinician', { patientId: patient.id, ...params });
  await screen.findByText('Alvarez, Rosa · Born Mar 4, 1941');
  return environment;
}

async function renderFormWithoutSocket() {
  const { api, services, user } = await renderSignedOutApp({
    patients: [patient],
    prepare: ({ api }) => api.sockets.use((_socket, next) => next(new Error('unreachable'))),
  });
  await signIn(user.email, api.records.password);
  await openScreen('RequestClinician', { patientId: patient.id, ...PREFILLED });
  return { api, services };
}

afterEach(() => jest.restoreAllMocks());

test("a prefilled request goes to the facility's queue with one tap", async () => {
  const { api } = await renderForm();
  await screen.findByText('2 clinicians available');

  await pressControl('Send request');

  expect(await screen.findByRole('heading', { name: 'Looking for a clinician' })).toBeOnTheScreen();
  expect(api.getRequests(CREATE_LINE)).toMatchObject([
    { body: { ...PREFILLED, patientId: patient.id, queueId: QUEUE_ID } },
  ]);
});

test('sends the chosen reason, urgency and queue', async () => {
  const woundCare = buildQueue({ id: randomUUID(), name: 'Wound care' });
  const { api } = await renderForm({}, { queues: [buildQueue(), woundCare] });

  await pressControl('Fall', 'checkbox');
  await pressControl('Emergent', 'radio');
  await pressControl('Queue, Night coverage');
  await pressControl(/Wound care/, 'radio');
  await pressControl('Send request');

  await screen.findByRole('heading', { name: 'Looking for a clinician' });
  expect(api.getRequests(CREATE_LINE)[0]?.body).toMatchObject({
    reason: 'Fall',
    urgency: 'emergent',
    queueId: woundCare.id,
  });
});

test('asks for a reason', async () => {
  const { api } = await renderForm({});

  await pressControl('Send request');

  expect(await screen.findByText('Type a reason, or tap one below.')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_LINE)).toEqual([]);
});

test('points to 911 beside the code status only when the request is not routine', async () => {
  await renderForm({});
  expect(screen.queryByText('Life-threatening? Call 911 now.')).toBeNull();

  await pressControl('Urgent', 'radio');

  expect(await screen.findByRole('button', { name: /Call 911 now/ })).toHaveTextContent(/DNR/);
});

test('a double tap makes one request', async () => {
  const { api } = await renderForm();
  const button = await screen.findByRole('button', { name: 'Send request' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('heading', { name: 'Looking for a clinician' });
  expect(api.records.callRequests).toHaveLength(1);
});

test('a retry after a lost response repeats the ID', async () => {
  const { api } = await renderForm();
  await screen.findByText('2 clinicians available');
  api.setFault({ type: 'disconnect', requestPrefix: CREATE_LINE });
  await pressControl('Send request');
  await pressControl('Not now');
  api.setFault(null);

  await pressControl('Send request');

  await screen.findByRole('heading', { name: 'Looking for a clinician' });
  const [first, second] = api.getRequests(CREATE_LINE);
  expect(second?.body).toEqual(first?.body);
});

test('a late response leaves the screen that has opened above the form', async () => {
  await renderForm();
  fireEvent.press(await screen.findByRole('button', { name: 'Send request' }));

  await openScreen('Notifications', undefined);

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'CallStatus', 'Notifications']));
});

test('shows the request that a colleague opened a moment earlier', async () => {
  const { api } = await renderForm();
  await screen.findByText('2 clinicians available');
  api.records.callRequests.push(buildCallRequest({ patient }));

  await pressControl('Send request');

  expect(await screen.findByText('A request is already open for this patient')).toBeOnTheScreen();
});

test('does not claim to know that an unanswered attempt was lost', async () => {
  const { api } = await renderForm();
  api.setFault({ type: 'disconnect', requestPrefix: CREATE_LINE });

  await pressControl('Send request');

  expect(await screen.findByText('Assume that nobody was alerted')).toBeOnTheScreen();
});

test("offers the queue's number when the server cannot be reached", async () => {
  const { api, services } = await renderForm();
  await screen.findByText('2 clinicians available');
  api.setFault({ type: 'disconnect' });
  await pressControl('Send request');
  await screen.findByText('No connection – call by phone?');

  await pressControl('Call by phone');

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual([FALLBACK_PHONE]));
});

test('sends nothing from a device without a network, and says so', async () => {
  const { api, services } = await renderFormWithoutSocket();
  await act(async () => services.connectivity.setIsConnected(false));

  await pressControl('Send request');

  expect(await screen.findByText('Nobody was alerted')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_LINE)).toEqual([]);
});

test('sends nothing when the system suspends the app for a minute after the tap', async () => {
  const { api, services } = await renderFormWithoutSocket();
  const sendButton = await screen.findByRole('button', { name: 'Send request' });
  jest.spyOn(services.connectivity, 'isConnected').mockImplementation(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    return true;
  });

  fireEvent.press(sendButton);

  expect(await screen.findByText('Nobody was alerted')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_LINE)).toEqual([]);
});

test('offers the telephone while a request hangs, long before its timeout', async () => {
  const { api } = await renderForm();
  api.setFault({ type: 'delay', delayMs: 60_000, requestPrefix: CREATE_LINE });

  await pressControl('Send request');

  expect(await screen.findByText('Tendline is still trying to send this.')).toBeOnTheScreen();
});

test('a suspended organization gets the fallback number and 911 in place of the form', async () => {
  await renderForm(PREFILLED, { organization: buildOrganization({ status: 'suspended' }) });

  expect(await screen.findByRole('button', { name: 'Call (216) 555-0142' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

test('asks before it discards a typed reason', async () => {
  await renderForm({});
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Not eating');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
