/** Runs asynchronous operations one at a time, in the order of the calls. It is not reentrant. */
export class Mutex {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller receives the rejection; the next operation runs regardless.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
