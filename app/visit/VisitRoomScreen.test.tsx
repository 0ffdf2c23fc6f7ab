import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { setAppState } from '@/test/appState';
import { FALLBACK_PHONE } from '@/test/callBuilders';
import { FakeStream } from '@/test/fakeCallTransport';
import { openScreen, pressControl } from '@/test/renderApp';
import { renderConnectedVisit, renderVisit } from '@/test/renderVisit';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('header', () => {
  test('identifies the patient and the code status', async () => {
    await renderConnectedVisit();

    expect(screen.getByRole('heading', { name: 'Rosa Alvarez' })).toBeOnTheScreen();
    expect(screen.getByText(/Born Mar 4, 1941/)).toBeOnTheScreen();
    expect(screen.getByText('DNR')).toBeOnTheScreen();
  });

  test.each([
    ['clinician', /With Dana Ruiz, RN/],
    ['caregiver', /With Priya Nair, NP/],
  ] as const)('names the other participant to the %s', async (role, expectedText) => {
    await renderConnectedVisit({ role });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('counts the time since the call started', async () => {
    await renderConnectedVisit({ callRequest: { startedAt: new Date(Date.now() - 240_000).toISOString() } });

    expect(screen.getByRole('timer')).toHaveTextContent(/^4:\d\d$/);
  });

  test('a call without a patient names the facility and has no chart', async () => {
    await renderConnectedVisit({ callRequest: { patient: null } });

    expect(screen.getByRole('heading', { name: 'Maple Grove' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Chart' })).toBeNull();
  });
});

describe('video', () => {
  test('shows the self view while waiting for the other side', async () => {
    await renderVisit();

    expect(await screen.findByText('Waiting for Dana Ruiz, RN')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your video')).toBeOnTheScreen();
  });

  test('shows the remote video once connected', async () => {
    await renderConnectedVisit();

    expect(screen.getByLabelText('Remote video')).toBeOnTheScreen();
  });

  test("says when the other side's camera is off", async () => {
    const { connectPeer } = await renderVisit();

    await connectPeer(new FakeStream(null));

    expect(screen.getByText(/Their camera is off/)).toBeOnTheScreen();
  });

  test('shows only flagged vitals over the video', async () => {
    await renderConnectedVisit({
      readings: [
        { type: 'spo2', value: 82, flag: 'critical' },
        { type: 'hr', value: 80, unit: 'bpm' },
      ],
    });

    expect(await screen.findByText('SpO₂ 82 % · Critical · now')).toBeOnTheScreen();
    expect(screen.queryByText(/Pulse/)).toBeNull();
  });

  test('lifts the screen protection that would blank it', async () => {
    const { services } = await renderConnectedVisit();

    expect(services.screenProtection.isVideoAllowed).toBe(true);
  });

  test('restores the screen protection when the visit has ended', async () => {
    const { services, updateCallRequest } = await renderConnectedVisit();

    updateCallRequest({ status: 'completed', endedAt: new Date().toISOString(), allowedActions: [] });

    await waitFor(() => expect(services.screenProtection.isVideoAllowed).toBe(false));
  });

  test('restores the screen protection for a screen above the room', async () => {
    const { services } = await renderConnectedVisit();

    await openScreen('Notifications', undefined);

    expect(services.screenProtection.isVideoAllowed).toBe(false);
  });

  test('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await renderConnectedVisit();

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('controls', () => {
  test('Mute turns the microphone off and says so', async () => {
    const { services } = await renderConnectedVisit();

    await pressControl('Mute');

    expect(services.callTransport.openStreams).toMatchObject([{ audioTrack: { enabled: false } }]);
    expect(screen.getByText('You are muted')).toBeOnTheScreen();
  });

  test('Unmute turns the microphone back on', async () => {
    const { services } = await renderConnectedVisit();
    await pressControl('Mute');

    await pressControl('Unmute');

    expect(services.callTransport.openStreams).toMatchObject([{ audioTrack: { enabled: true } }]);
  });

  test('Flip switches to the back camera', async () => {
    const { services } = await renderConnectedVisit();

    await pressControl('Flip');

    await waitFor(() =>
      expect(services.callTransport.openStreams).toMatchObject([{ cameraFacing: 'environment' }]),
    );
  });

  test('says when the camera cannot be switched', async () => {
    const { services } = await renderConnectedVisit();
    jest.spyOn(services.callTransport, 'switchCamera').mockRejectedValue(new Error('OverconstrainedError'));

    await pressControl('Flip');

    expect(await screen.findByText('Could not switch cameras')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test.each([
    ['microphone', 'Microphone access is off'],
    ['camera', 'Camera access is off'],
  ] as const)('a denied %s is explained, with a link to Settings', async (deniedPermission, expectedText) => {
    const { services } = await renderVisit({ deniedPermission });

    await pressControl('Open Settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test.each(['microphone', 'camera'] as const)(
    'starts the video when the user returns from allowing the %s',
    async (deniedPermission) => {
      const { services } = await renderVisit({ deniedPermission });
      await pressControl('Open Settings');
      services.permissions.deniedNames.clear();

      await setAppState('active');

      expect(await screen.findByLabelText('Your video')).toBeOnTheScreen();
    },
  );

  test('does not prompt again when the user returns without allowing the camera', async () => {
    const { services } = await renderVisit({ deniedPermission: 'camera' });
    await pressControl('Open Settings');
    const promptCount = services.permissions.requestedNames.length;

    await setAppState('active');

    expect(services.permissions.requestedNames).toHaveLength(promptCount);
  });

  test('Retry asks for the microphone again', async () => {
    const { services } = await renderVisit({ deniedPermission: 'microphone' });
    await screen.findByText('Microphone access is off');
    services.permissions.deniedNames.clear();

    await pressControl('Retry');

    expect(await screen.findByLabelText('Your video')).toBeOnTheScreen();
  });

  test.each([
    ['caregiver', FALLBACK_PHONE],
    ['clinician', '+12165550110'],
  ] as const)('a %s who cannot join can dial the other side', async (role, expectedNumber) => {
    const { services } = await renderVisit({ role, deniedPermission: 'microphone' });

    await pressControl(/^Call \(216\)/);

    await waitFor(() => expect(services.dialer.dialedNumbers).toEqual([expectedNumber]));
  });
});

describe('reconnection', () => {
  test('counts down the rejoin window when the other side drops', async () => {
    const { api, remotePeer, updateCallRequest } = await renderConnectedVisit();

    api.sockets.emit('room:peer-left', remotePeer);
    updateCallRequest({ rejoinDeadlineAt: new Date(Date.now() + 50_000).toISOString() });

    expect(await screen.findByText(/The visit ends in 0:\d\d/)).toBeOnTheScreen();
  });

  test('joins again after the socket reconnects', async () => {
    const { api, room } = await renderConnectedVisit();

    api.sockets.disconnectSockets(true);

    await waitFor(() => expect(room.joinCount).toBe(2));
  });
});
