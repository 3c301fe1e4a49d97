import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useApi } from '../../../api/api-context.ts';
import { ServicesContext, useServices, type Services } from '../../../platform/services.ts';
import { waitUntilUnlocked, type AppLockStore } from './app-lock-store.ts';

function createDeferredServices(services: Services, store: AppLockStore): Services {
  const { push, deepLinks } = services;

  function deferListener<Value>(listener: (value: Value) => void): (value: Value) => void {
    return (value) => void waitUntilUnlocked(store).then(() => listener(value));
  }

  return {
    ...services,
    push: { ...push, subscribeToTaps: (listener) => push.subscribeToTaps(deferListener(listener)) },
    deepLinks: deepLinks && {
      ...deepLinks,
      subscribeToUrls: (listener) => deepLinks.subscribeToUrls(deferListener(listener)),
    },
  };
}

/**
 * Holds API responses, push taps and deep links until the app is unlocked. Each can open a sheet or
 * an alert, which the system would present above the lock screen, or have a toast read aloud.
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
