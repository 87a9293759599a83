/** Returns a function that runs async tasks one at a time, in call order. It is not reentrant. */
export function createMutex() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function runExclusive<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    const result = lastTask.then(task);
    // The caller handles a rejection of `result`; it must not reject the tasks that follow.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
