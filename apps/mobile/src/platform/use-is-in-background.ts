import { useEffect, useState } from 'react';
import { useServices } from './services.ts';

export function useIsInBackground(): boolean {
  const { device } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(
    () => device.subscribeToAppState((appState) => setIsInBackground(appState === 'background')),
    [device],
  );
  return isInBackground;
}
