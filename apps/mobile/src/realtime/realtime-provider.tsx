import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useIsOffline } from '../api/api-context.ts';
import { isTransientError } from '../api/api-error.ts';
import { useServices } from '../platform/services.ts';
import { useIsInBackground } from '../platform/use-is-in-background.ts';
import { useSession } from '../session/session-context.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { openSignalConnection, type RealtimeEvent } from './signal-connection.ts';

type RealtimeListener = (event: RealtimeEvent) => void;

const ListenersContext = createContext<Set<RealtimeListener> | undefined>(undefined);

async function invalidateQueries(queryClient: QueryClient, event: RealtimeEvent): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ meta, state }) =>
      event.type === 'resynchronize'
        ? meta?.invalidatedBy !== undefined || isTransientError(state.error)
        : meta?.invalidatedBy?.includes(event.type) === true,
  });
  await Promise.all(
    queries.map(async ({ queryKey, state }) => {
      const filters = { queryKey, exact: true };
      // A request in flight may predate the change. Restarting it at each signal could starve it.
      if (state.fetchStatus === 'fetching') {
        await queryClient.refetchQueries(filters, { cancelRefetch: false });
      }
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }),
  );
}

/** Holds the session's socket while the phone is online and the app is in the foreground. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isInBackground = useIsInBackground();
  const [listeners] = useState(() => new Set<RealtimeListener>());

  useEffect(() => {
    if (isOffline || isInBackground) {
      return undefined;
    }
    // The socket may never open on this network, so the first synchronization cannot wait for it.
    listeners.forEach((listener) => listener({ type: 'resynchronize' }));
    return openSignalConnection(network, token, (event) => {
      listeners.forEach((listener) => listener(event));
      void invalidateQueries(queryClient, event);
    });
  }, [network, token, queryClient, listeners, isOffline, isInBackground]);

  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** For state outside the query cache. A query declares `meta.invalidatedBy` instead. */
export function useRealtimeListener(listener: RealtimeListener): void {
  const listeners = useRequiredContext(ListenersContext, 'ListenersContext');
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscribedListener: RealtimeListener = (event) => onEvent(event);
    listeners.add(subscribedListener);
    return () => void listeners.delete(subscribedListener);
  }, [listeners]);
}
