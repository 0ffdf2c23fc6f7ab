import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

type Task = () => Promise<unknown>;

/** Work that no request waits for. A failure is logged, and `stop` waits for what is under way. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<unknown>>();
  private readonly abortController = new AbortController();

  constructor(private readonly logger: Logger) {
    // Every waiting task listens for the stop.
    setMaxListeners(0, this.abortController.signal);
  }

  /** The returned promise never rejects. */
  run(task: Task): Promise<unknown> {
    const pendingTask = task()
      .catch((error: unknown) => this.logger.error({ error }, 'Background task failed'))
      .finally(() => this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
    return pendingTask;
  }

  /** Returns a function that starts each task only after the previous one has finished. */
  createSequence(): (task: Task) => void {
    let lastTask: Promise<unknown> = Promise.resolve();
    return (task) => {
      const previousTask = lastTask;
      lastTask = this.run(() => previousTask.then(task));
    };
  }

  /** Starts `task` every `intervalMs` until `stop`, unless `maxConcurrency` runs of it are still under way. */
  repeat(intervalMs: number, task: Task, maxConcurrency = 1): void {
    let runningCount = 0;
    void this.run(async () => {
      while (await this.waitUnlessStopped(intervalMs)) {
        if (runningCount === maxConcurrency) continue;
        runningCount += 1;
        void this.run(task).then(() => (runningCount -= 1));
      }
    });
  }

  /** Resolves to true after `durationMs`, or to false as soon as `stop` is called. */
  async waitUnlessStopped(durationMs: number): Promise<boolean> {
    const { signal } = this.abortController;
    try {
      return await sleep(durationMs, true, { signal });
    } catch (error) {
      if (signal.aborted) return false;
      throw error;
    }
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
  }
}
