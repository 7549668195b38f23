import { useEffect, useRef } from 'react';

/** One task at a time: starting another, or unmounting, aborts the signal of the current one. */
export function useAbortableTask() {
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    /** `isCurrent` is false once a later task has started. */
    startTask() {
      controller.current?.abort();
      const taskController = new AbortController();
      controller.current = taskController;
      return {
        signal: taskController.signal,
        isCurrent: () => controller.current === taskController,
      };
    },
    abortTask: () => controller.current?.abort(),
  };
}
