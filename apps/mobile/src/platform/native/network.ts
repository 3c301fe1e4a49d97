import { addEventListener as addNetInfoListener, configure } from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import type { DeepLinks, Network } from '../network.ts';

export function createNetwork(apiUrl: string): Network {
  // By default NetInfo polls a third party's URL, which would disclose each use of the app.
  configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    WebSocket,
    // `isConnected` is null while unknown, and then requests should be tried.
    subscribeToConnectivity: (listener) =>
      addNetInfoListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const deepLinks: DeepLinks = {
  prefixes: [Linking.createURL('')],
  getInitialUrl: Linking.getInitialURL,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
