import type { Unsubscribe } from './device.ts';

export interface Network {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  WebSocket: new (url: string) => WebSocket;
  /** Calls `listener` with the current state, and then at each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface DeepLinks {
  prefixes: string[];
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
}
