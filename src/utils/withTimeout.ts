/** Rejects after `timeoutMs`. `task` itself is not cancelled. */
export const withTimeout = <Result>(task: Promise<Result>, timeoutMs: number): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
