import { useRef } from 'react';

/** Ignores calls while `task` runs: the share sheet and the picker reject a second request. */
export function useExclusiveTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const isRunning = useRef(false);
  return (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    task(...args).finally(() => (isRunning.current = false));
  };
}
