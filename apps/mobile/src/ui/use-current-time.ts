import { MINUTE_MS } from '@overlap/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../platform/services.ts';

/** Returns the current time, and renders again every `intervalMs` and on foregrounding. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): Date {
  const { device } = useServices();
  const [currentTime, setCurrentTime] = useState(device.getCurrentTime);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(device.getCurrentTime());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribe = device.subscribeToAppState(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [device, intervalMs]);
  return currentTime;
}
