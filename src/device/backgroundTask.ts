/** A periodic task that the operating system runs while the app is not in the foreground. */
export interface BackgroundTask {
  /** Call it at module scope. `runTask` has no React tree, and resolves to whether it succeeded. */
  defineTask(runTask: () => Promise<boolean>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
