import type { BackgroundTasks } from '../backgroundTasks';
import type { ServerContext } from '../context';
import type { PushDelivery } from '../notifications/alerts';
import { getCollapseId, type PushMessage } from './messages';
import type { PushProvider, PushResult } from './provider';
import { deletePushToken, loadDevices, type Device } from './tokens';

const RETRY_DELAYS_MS = [500, 2000, 8000];

async function attemptPush(provider: PushProvider, token: string, message: PushMessage): Promise<PushResult> {
  try {
    return await provider.send(token, message);
  } catch (error) {
    return { status: 'retryable', reason: String(error) };
  }
}

/** `waitForRetry` resolves to false to give up. */
export async function sendWithRetries(
  provider: PushProvider,
  token: string,
  message: PushMessage,
  waitForRetry: (delayMs: number) => Promise<boolean>,
): Promise<PushResult> {
  let result = await attemptPush(provider, token, message);
  for (const delayMs of RETRY_DELAYS_MS) {
    if (result.status !== 'retryable' || !(await waitForRetry(Math.max(delayMs, result.retryAfterMs ?? 0))))
      break;
    result = await attemptPush(provider, token, message);
  }
  return result;
}

/**
 * Sends the requested pushes. It runs after the commit, and no request waits for it.
 * Returns the function that closes the providers' connections.
 */
export function startPushDispatcher(server: ServerContext, tasks: BackgroundTasks): () => void {
  const { pushProviders, clock, logger } = server;
  // A retried offer must not ring a device after the push that ended it.
  const latestMessages = new Map<string, PushMessage>();

  async function deliver(orgId: string, { platform, token }: Device, message: PushMessage): Promise<void> {
    const provider = pushProviders[platform];
    if (!provider) return;
    const key = `${getCollapseId(message)}:${token}`;
    const isLatest = () => latestMessages.get(key) === message;
    const waitForRetry = async (delayMs: number) =>
      clock.now().getTime() + delayMs < message.expiresAtMs &&
      (await tasks.waitUnlessStopped(delayMs)) &&
      isLatest();

    latestMessages.set(key, message);
    const result = await sendWithRetries(provider, token, message, waitForRetry);
    if (isLatest()) latestMessages.delete(key);

    if (result.status === 'dead_token') await deletePushToken(server, orgId, token);
    else if (result.status !== 'sent')
      logger.warn({ platform, reason: result.reason }, 'Push was not delivered');
  }

  async function dispatch(orgId: string, deliveries: PushDelivery[]): Promise<void> {
    const userIds = deliveries.map(({ userId }) => userId);
    const devices = await loadDevices(server, orgId, userIds);
    for (const { userId, message } of deliveries) {
      for (const device of devices.filter((candidate) => candidate.userId === userId)) {
        void tasks.run(() => deliver(orgId, device, message));
      }
    }
  }

  const providers = Object.values(pushProviders);
  server.events.on('pushRequested', ({ orgId, deliveries }) => {
    if (providers.length > 0 && deliveries.length > 0) void tasks.run(() => dispatch(orgId, deliveries));
  });
  return () => providers.forEach((provider) => provider.close?.());
}
