import { expect, test, vi } from 'vitest';
import { waitUntil } from '../test/sockets';
import { BackgroundTasks } from './backgroundTasks';
import { createLogger } from './logger';

test('a repeated task starts again while earlier runs are pending, up to maxConcurrency', async () => {
  const tasks = new BackgroundTasks(createLogger('silent'));
  const pendingTask = vi.fn(() => tasks.waitUnlessStopped(3_600_000));
  const completedTask = vi.fn(() => Promise.resolve());

  tasks.repeat(1, pendingTask, 3);
  tasks.repeat(1, completedTask);
  await waitUntil(() => expect(completedTask.mock.calls.length).toBeGreaterThan(10));
  await tasks.stop();

  expect(pendingTask).toHaveBeenCalledTimes(3);
});
