import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services.ts';

/** Whether the screen is on top while the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { device } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(
    () => device.subscribeToAppState((appState) => setIsInBackground(appState === 'background')),
    [device],
  );
  return useIsFocused() && !isInBackground;
}
