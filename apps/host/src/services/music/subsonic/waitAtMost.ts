/** Resolves when `task` settles or `timeoutMs` has passed. The task itself continues. */
export function waitAtMost(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    task.then(stopWaiting, stopWaiting);
  });
}
