import * as NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import type { DeepLinks, Network } from '../network.ts';

export function createNetwork(apiUrl: string): Network {
  // By default NetInfo polls a third party's URL, which would disclose each use of the app.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change to an app in the background, and a stale "offline" blocks every request.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    WebSocket,
    // `isConnected` is null while unknown, and then requests should be tried.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export function createDeepLinks(): DeepLinks {
  let isInitialUrlConsumed = false;
  return {
    prefixes: [Linking.createURL('')],
    async getInitialUrl() {
      // The system keeps returning the launch URL, which would reopen at the next sign-in.
      const url = isInitialUrlConsumed ? null : await Linking.getInitialURL();
      isInitialUrlConsumed = true;
      return url;
    },
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
