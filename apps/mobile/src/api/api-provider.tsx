import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices, type Services } from '../platform/services.ts';
import type { Session } from '../session/session-context.ts';
import { CURRENT_USER_QUERY_KEY } from '../session/use-current-user.ts';
import { useShowToast } from '../ui/toast.tsx';
import { createApiClient, type ApiClient } from './api-client.ts';
import { ApiContext } from './api-context.ts';
import { createConnectionStore, type ConnectionStore } from './connection-store.ts';
import { createQueryClient } from './query-client.ts';
import { persistQueries, restoreQueries } from './query-persistence.ts';

interface Clients {
  api: ApiClient;
  connectionStore: ConnectionStore;
  queryClient: QueryClient;
}

function createClients(
  { network, device }: Services,
  session: Session | undefined,
  showErrorMessage: (message: string) => void,
): Clients {
  const connectionStore = createConnectionStore();
  const queryClient = createQueryClient(showErrorMessage);
  if (session) {
    restoreQueries(queryClient, session.storage, device.appVersion);
  }
  const api = createApiClient({
    network,
    connectionStore,
    token: session?.token,
    onAccessError(error) {
      if (error.code === 'unauthenticated') {
        session?.endSession('expired');
      } else {
        void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
      }
    },
  });
  return { api, connectionStore, queryClient };
}

/** Provides the API client and the query cache of one session. Remount it for another session. */
export function ApiProvider({
  session,
  children,
}: {
  session?: Session;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const [clients] = useState(() =>
    createClients(services, session, (message) => showToast({ message })),
  );

  useEffect(() => {
    const { network, device } = services;
    const { connectionStore, queryClient } = clients;
    const refetchQueries = (): void =>
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    const subscriptions = [
      session && persistQueries(queryClient, session.storage, device.appVersion),
      network.subscribeToConnectivity((isOnline) => {
        const wasOffline = connectionStore.getState() === 'offline';
        connectionStore.setState(isOnline ? 'online' : 'offline');
        if (isOnline && wasOffline) {
          refetchQueries();
        }
      }),
      device.subscribeToAppState((appState) => {
        if (appState === 'active') {
          refetchQueries();
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [services, clients, session]);

  return (
    <ApiContext value={clients}>
      <QueryClientProvider client={clients.queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
