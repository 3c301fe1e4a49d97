import type { Network } from '../../src/platform/network.ts';
import { createEmitter } from './emitter.ts';

/** The real network of one phone, with switches for airplane mode and for an unreachable server. */
export function createFakeNetwork(apiUrl: string) {
  const connectivity = createEmitter<[boolean]>();
  const sockets = new Set<WebSocket>();
  let isOnline = true;
  let isServerReachable = true;

  const network: Network = {
    apiUrl,
    fetch: (request, options) =>
      isOnline && isServerReachable
        ? fetch(request, options)
        : Promise.reject(new TypeError('fetch failed')),
    WebSocket: class extends WebSocket {
      constructor(url: string) {
        super(url);
        sockets.add(this);
      }
    },
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return connectivity.subscribe(listener);
    },
  };

  return {
    ...network,
    closeSockets: () => sockets.forEach((socket) => socket.close()),
    setServerReachable(isReachable: boolean) {
      isServerReachable = isReachable;
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      connectivity.emit(isOnline);
    },
  };
}
