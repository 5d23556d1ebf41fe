/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection; the next task still runs.
    this.lastTask = result.catch(() => {});
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
