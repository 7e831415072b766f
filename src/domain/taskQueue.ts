/** Runs asynchronous tasks one at a time, in order. A failed task does not stop the next one. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
