export type SerialQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in call order. A failed task does not stop later ones. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
