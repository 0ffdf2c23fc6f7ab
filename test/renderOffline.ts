import { act, waitFor } from '@testing-library/react-native';

import { openCacheFiles } from '@/lib/cache/cacheFiles';

import { buildPatient } from './builders';
import { buildQueue } from './callBuilders';
import { renderApp, restartApp } from './renderApp';

export const ROSA = buildPatient({ problems: ['Heart failure'] });
export const HAROLD = buildPatient({ givenName: 'Harold', familyName: 'Brennan', mrn: '20377' });

type RenderOptions = Parameters<typeof renderApp>[0];
type Environment = Awaited<ReturnType<typeof renderApp>>;

/** A batch of charts enters the stored index at once, after the lists and the reference data. */
async function waitForDownload({ services, user }: Environment): Promise<void> {
  await waitFor(async () => {
    const cacheFiles = await openCacheFiles(services, user.id);
    expect(JSON.stringify(await cacheFiles.readJson('index'))).toContain('"chart"');
  });
}

/** The signed-in app after its first background download. */
export async function renderDownloadedApp(options?: RenderOptions): Promise<Environment> {
  const environment = await renderApp({ patients: [ROSA, HAROLD], queues: [buildQueue()], ...options });
  await waitForDownload(environment);
  return environment;
}

export async function goOffline({ api, services }: Environment): Promise<void> {
  api.setFault({ type: 'disconnect' });
  await act(async () => services.connectivity.setIsConnected(false));
}

export async function goOnline({ api, services }: Environment): Promise<void> {
  api.setFault(null);
  await act(async () => services.connectivity.setIsConnected(true));
}

/** The app after a restart without a connection, so that all its data is from the device. */
export async function renderOfflineApp(options?: RenderOptions): Promise<Environment> {
  const environment = await renderDownloadedApp(options);
  await goOffline(environment);
  await restartApp(environment.services);
  return environment;
}
