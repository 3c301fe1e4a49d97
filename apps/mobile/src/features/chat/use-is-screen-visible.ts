import { useIsFocused } from '@react-navigation/native';
import { useIsInBackground } from '../../platform/use-is-in-background.ts';

/** Whether the screen is on top while the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isInBackground = useIsInBackground();
  return useIsFocused() && !isInBackground;
}
