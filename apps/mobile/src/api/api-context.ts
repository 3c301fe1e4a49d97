import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../use-required-context.ts';
import type { ApiClient } from './api-client.ts';
import type { ConnectionStatus, ConnectionStore } from './connection-store.ts';

export const ApiContext = createContext<
  { api: ApiClient; connectionStore: ConnectionStore } | undefined
>(undefined);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext').api;
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useRequiredContext(ApiContext, 'ApiContext').connectionStore);
}

export function useIsOffline(): boolean {
  const { connectionStore } = useRequiredContext(ApiContext, 'ApiContext');
  return useStore(connectionStore, (status) => status === 'offline');
}
