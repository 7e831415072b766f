import type { BackgroundTask } from '../../src/device/backgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isEnabled = false;
  private task: (() => Promise<boolean>) | null = null;

  defineTask(runTask: () => Promise<boolean>): void {
    this.task = runTask;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  /** Runs the task as the operating system would. */
  runTask(): Promise<boolean> {
    if (!this.task) throw new Error('No background task is defined');
    return this.task();
  }
}
