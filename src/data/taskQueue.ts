export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a FIFO queue in which a task starts after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only has to continue.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
