import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';
import { layoutStyles } from '../../ui/layout.tsx';
import { AppLockContext, createAppLockStore } from './app-lock/app-lock-store.ts';
import { DeferredEventsProvider } from './app-lock/deferred-events-provider.tsx';
import { LockOverlay, LockScreen } from './app-lock/lock-screen.tsx';

function useAppSwitcherProtection(isEnabled: boolean): void {
  const { appLock } = useServices();
  const { mutate: setProtection } = useMutation({
    mutationFn: (isProtected: boolean) => appLock.setAppSwitcherProtection(isProtected),
  });
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setProtection(true);
    return () => setProtection(false);
  }, [isEnabled, setProtection]);
}

/** Mounts `children` at the first unlock. A later lock covers them, so that their state survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { appLock, device } = useServices();
  const { storage } = useSession();
  const [store] = useState(() => createAppLockStore(appLock, storage));
  const { isEnabled, status, requestUnlock, handleAppState } = useStore(store);
  const handleUnlock = (): void => void requestUnlock();
  const isLocked = status === 'locked';

  useAppSwitcherProtection(isEnabled);
  useEffect(() => device.subscribeToAppState(handleAppState), [device, handleAppState]);
  useEffect(() => void requestUnlock(), [requestUnlock]);

  if (status === 'locked_at_launch') {
    return <LockScreen onUnlock={handleUnlock} />;
  }
  return (
    <AppLockContext value={store}>
      {/* If the view were flattened while unlocked, each lock would reparent the native stack. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[layoutStyles.fill, isLocked && styles.hidden]}
      >
        <DeferredEventsProvider store={store}>{children}</DeferredEventsProvider>
      </View>
      {isLocked && <LockOverlay onUnlock={handleUnlock} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
