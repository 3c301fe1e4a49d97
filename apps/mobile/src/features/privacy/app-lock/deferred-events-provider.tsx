import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useApi } from '../../../api/api-context.ts';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { ServicesContext, useServices, type Services } from '../../../platform/services.ts';
import { waitUntilUnlocked, type AppLockStore } from './app-lock-store.ts';

function createDeferredServices(services: Services, store: AppLockStore): Services {
  const { deepLinks, dialogs, push } = services;

  function deferListener<Value>(listener: (value: Value) => void): (value: Value) => void {
    return (value) => void waitUntilUnlocked(store).then(() => listener(value));
  }

  async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    await waitUntilUnlocked(store);
    const isConfirmed = await dialogs.requestConfirmation(confirmation);
    // An iOS alert has its own window, so anyone can answer one that was open when the app locked.
    return store.getState().status === 'unlocked' ? isConfirmed : requestConfirmation(confirmation);
  }

  return {
    ...services,
    dialogs: { ...dialogs, requestConfirmation },
    push: { ...push, subscribeToTaps: (listener) => push.subscribeToTaps(deferListener(listener)) },
    deepLinks: deepLinks && {
      ...deepLinks,
      subscribeToUrls: (listener) => deepLinks.subscribeToUrls(deferListener(listener)),
    },
  };
}

/**
 * Holds API responses, push taps, deep links and alerts until the app is unlocked. Otherwise a sheet
 * or an alert could be presented above the lock screen, or a toast read aloud.
 */
export function DeferredEventsProvider({
  store,
  children,
}: {
  store: AppLockStore;
  children: ReactNode;
}): ReactElement {
  const api = useApi();
  const services = useServices();
  const deferredServices = useMemo(
    () => createDeferredServices(services, store),
    [services, store],
  );

  useEffect(() => {
    const middleware = {
      onResponse: () => waitUntilUnlocked(store),
      onError: () => waitUntilUnlocked(store),
    };
    api.use(middleware);
    return () => api.eject(middleware);
  }, [api, store]);

  return <ServicesContext value={deferredServices}>{children}</ServicesContext>;
}
