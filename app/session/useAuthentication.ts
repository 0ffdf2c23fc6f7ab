import { useCallback, useEffect, useState } from 'react';

import { createApiClient } from '@/lib/api/client';
import type { ApiBody } from '@/lib/api/operations';
import { reportError } from '@/lib/reportError';
import { removeCredentials } from '@/lib/storage/credentials';
import type { Services } from '@/services';

import { restoreSession, startSession, type SessionResources } from './sessionResources';

export type SignOutReason = 'requested' | 'expired';

type AuthenticationState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'signed_in'; resources: SessionResources };

export function useAuthentication(services: Services) {
  const [state, setState] = useState<AuthenticationState>({ status: 'restoring' });

  useEffect(() => {
    restoreSession(services).then(
      (resources) => setState(resources ? { status: 'signed_in', resources } : { status: 'signed_out' }),
      (error: unknown) => {
        reportError('restoreSession', error);
        setState({ status: 'signed_out' });
      },
    );
  }, [services]);

  async function signIn(body: ApiBody<'post', '/auth/login'>) {
    const { user, token } = await createApiClient({ baseUrl: services.apiUrl }).post('/auth/login', { body });
    setState({ status: 'signed_in', resources: await startSession(services, user, token) });
  }

  const endSession = useCallback(
    (reason: SignOutReason) => {
      setState({ status: 'signed_out', reason });
      removeCredentials(services.secureStorage).catch((error: unknown) =>
        reportError('removeCredentials', error),
      );
    },
    [services],
  );

  return { state, signIn, endSession };
}
