/** Runs asynchronous tasks one at a time, in the order of submission. A failure affects only its own task. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
