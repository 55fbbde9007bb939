/** Returns a function that runs each task after the previous one has settled. */
export const createSerialQueue = (): (<Result>(task: () => Promise<Result>) => Promise<Result>) => {
  let lastTask: Promise<unknown> = Promise.resolve();

  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
};
