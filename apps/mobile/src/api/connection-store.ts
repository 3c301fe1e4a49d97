import { createStore, type StoreApi } from 'zustand';

/** `unreachable`: the phone has a network, but the last request failed after its retries. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';
export type ConnectionStore = StoreApi<ConnectionStatus>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionStatus>(() => 'online');
}
