import { AppState } from 'react-native';

import type { Authentication } from '@/context/AuthenticationContext';
import { DeviceAccounts } from '@/lib/accounts/deviceAccounts';
import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import { createApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { createEmitter } from '@/lib/createEmitter';
import { reportError } from '@/lib/reportError';
import type { Services } from '@/services';
import { setUser } from '@/store/profileSlice';

import { openSessionResources, type SessionResources } from './sessionResources';

export type AuthenticationState =
  | { status: 'restoring' }
  | { status: 'signed_out'; hasSessionExpired: boolean }
  | { status: 'signed_in'; resources: SessionResources; shouldOfferPin: boolean };

/** Decides whose session is on screen, as a store for useSyncExternalStore. */
export class Authenticator implements Authentication {
  readonly deviceAccounts: DeviceAccounts;
  private state: AuthenticationState = { status: 'restoring' };
  private readonly emitter = createEmitter();

  constructor(private readonly services: Services) {
    this.deviceAccounts = new DeviceAccounts(services);
  }

  getState = (): AuthenticationState => this.state;

  subscribe = this.emitter.subscribe;

  /** Restores the last session and starts every account's uploads. Returns the function that stops them. */
  start(): () => void {
    const stopBackgroundWork = this.deviceAccounts.startBackgroundWork();
    const unsubscribe = this.deviceAccounts.subscribeToSessionEnds(({ userId, reason }) => {
      if (this.state.status !== 'signed_in' || this.state.resources.userId !== userId) return;
      this.setState({ status: 'signed_out', hasSessionExpired: reason === 'expired' });
    });
    // iOS refuses to read the keychain until the device's first unlock, and can launch the app before that.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      const hasUnreadableAccount = this.deviceAccounts.registry.getSnapshot().unreadableUserIds.length > 0;
      if (appState === 'active' && this.state.status === 'signed_out' && hasUnreadableAccount) {
        void this.restoreSession();
      }
    });
    void this.restoreSession();
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      stopBackgroundWork();
    };
  }

  signIn = async (credentials: Schemas['LoginRequest']): Promise<void> => {
    const { services, deviceAccounts } = this;
    const api = createApiClient({ baseUrl: services.apiUrl });
    const { user, token } = await api.post('/auth/login', { body: credentials });
    const resources = await openSessionResources(services, deviceAccounts, { userId: user.id, token });
    resources.store.dispatch(setUser(user));
    // A restored session needs the profile, so it is stored before the token.
    await resources.persistor.flush();
    await deviceAccounts.signIn(user, token);

    resources.idleLock.unlock();
    const shouldOfferPin = deviceAccounts.registry.getAccount(user.id).pinVerifier === null;
    this.showSession(resources, { shouldOfferPin });
  };

  switchUser = async (userId: string): Promise<void> => {
    const resources = await this.openStoredSession(userId);
    await this.deviceAccounts.switchUser(userId);
    resources.idleLock.unlock();
    this.showSession(resources, { shouldOfferPin: false });
  };

  private async restoreSession() {
    try {
      await this.deviceAccounts.load();
      const { activeUserId } = this.deviceAccounts.registry.getSnapshot();
      if (activeUserId === null) return this.setState({ status: 'signed_out', hasSessionExpired: false });
      const resources = await this.openStoredSession(activeUserId);
      this.showSession(resources, { shouldOfferPin: false });
    } catch (error) {
      const hasSessionExpired = hasErrorCode(error, 'unauthenticated');
      if (!hasSessionExpired) reportError('restoreSession', error);
      this.setState({ status: 'signed_out', hasSessionExpired });
    }
  }

  private async openStoredSession(userId: string): Promise<SessionResources> {
    const { services, deviceAccounts } = this;
    const { token } = deviceAccounts.registry.getAccount(userId);
    if (token === null) throw new ApiError('unauthenticated', 401);

    const resources = await openSessionResources(services, deviceAccounts, { userId, token });
    if (resources.store.getState().profile.user) return resources;
    // A full disk has lost the profile. Only a new sign-in brings it back.
    await deviceAccounts.expireToken(token);
    throw new ApiError('unauthenticated', 401);
  }

  private showSession(resources: SessionResources, { shouldOfferPin }: { shouldOfferPin: boolean }) {
    // The account's uploader can draw a 401 while the resources open.
    const hasSessionExpired =
      this.deviceAccounts.registry.getAccount(resources.userId).token !== resources.token;
    this.setState(
      hasSessionExpired
        ? { status: 'signed_out', hasSessionExpired }
        : { status: 'signed_in', resources, shouldOfferPin },
    );
  }

  private setState(state: AuthenticationState) {
    this.state = state;
    this.emitter.emit();
  }
}
