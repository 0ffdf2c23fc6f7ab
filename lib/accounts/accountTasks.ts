import { createApiClient } from '@/lib/api/client';
import type { Outbox } from '@/lib/outbox/types';
import { startUploader } from '@/lib/outbox/uploader';
import type { Services } from '@/services';

import type { Account } from './accountStorage';
import { sendUntilAnswered } from './sendUntilAnswered';

type StopTask = () => void;

/** Background work. It runs for as long as `getAccountTasks` keeps returning its key. */
export interface AccountTask {
  key: string;
  start: () => StopTask;
}

interface AccountTaskOptions {
  services: Pick<Services, 'apiUrl' | 'connectivity'>;
  account: Account;
  isActive: boolean;
  /** Undefined until it has opened. */
  outbox: Outbox | undefined;
  onUnauthenticated: (token: string) => void;
  onRevoked: (token: string) => void;
}

/** What the device does for one account, whether or not its user is at the screen. */
export function getAccountTasks(options: AccountTaskOptions): AccountTask[] {
  const { services, account, isActive, outbox, onUnauthenticated, onRevoked } = options;
  const { apiUrl, connectivity } = services;
  const createApi = (token: string) =>
    createApiClient({
      baseUrl: apiUrl,
      token,
      onError: ({ status }) => status === 401 && onUnauthenticated(token),
    });

  const tasks = account.tokensToRevoke.map((oldToken) => ({
    key: `revoke ${oldToken}`,
    start: () =>
      sendUntilAnswered(
        connectivity,
        () => createApi(oldToken).post('/auth/logout'),
        () => onRevoked(oldToken),
      ),
  }));

  const { token } = account;
  if (token && outbox) {
    tasks.push({
      key: `upload ${token}`,
      start: () => startUploader(outbox, createApi(token), connectivity),
    });
  }
  // With a push token, a switched-out user would count as reachable, and would ring the next user.
  if (token && !isActive) {
    tasks.push({
      key: `remove push token ${token}`,
      start: () => sendUntilAnswered(connectivity, () => createApi(token).delete('/push-token')),
    });
  }
  return tasks;
}

/** Returns the function that starts the tasks that are new in its argument, and stops those that are missing. */
export function createTaskRunner(): (tasks: AccountTask[]) => void {
  const runningTasks = new Map<string, StopTask>();
  return (tasks) => {
    for (const [key, stopTask] of runningTasks) {
      if (tasks.some((task) => task.key === key)) continue;
      runningTasks.delete(key);
      stopTask();
    }
    for (const { key, start } of tasks) {
      if (!runningTasks.has(key)) runningTasks.set(key, start());
    }
  };
}
