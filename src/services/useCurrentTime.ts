import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from './services';

/** The clock's time, read again every `intervalMs` and when the app enters the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);

  useEffect(() => {
    const updateTime = () => setTime(clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return time;
}
