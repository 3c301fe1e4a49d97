import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../use-required-context.ts';
import { Text } from './text.tsx';
import { createStylesHook, RADII, SCREEN_PADDING } from './theme.ts';
import { Touchable } from './touchable.tsx';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  onPress?: () => void;
}

const ToastContext = createContext<Toast | null | undefined>(undefined);
const SetToastContext = createContext<((toast: Toast | null) => void) | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function useShowToast(): (toast: Toast | null) => void {
  return useRequiredContext(SetToastContext, 'SetToastContext');
}

/** The focused screen renders this, because a native iOS sheet covers the root view. */
export function ToastView({ topOffset }: { topOffset: number }): ReactElement | null {
  const toast = useRequiredContext(ToastContext, 'ToastContext');
  const showToast = useShowToast();
  const styles = useStyles();
  if (!toast) {
    return null;
  }
  const handlePress = (): void => {
    showToast(null);
    toast.onPress?.();
  };
  return (
    <Touchable
      label={toast.message}
      onPress={handlePress}
      style={[styles.toast, { top: topOffset + 4 }]}
    >
      <Text color="background">{toast.message}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    paddingHorizontal: 16,
    paddingVertical: 12,
    backgroundColor: colors.text,
    borderRadius: RADII.card,
  },
}));
