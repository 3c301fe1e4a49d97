import type { LinkingOptions } from '@react-navigation/native';
import type { DeepLinks } from '../platform/network.ts';
import type { RootRoutes } from './routes.ts';

// React Navigation would otherwise open any route by its name, with parameters from the query.
const LINK_PATTERN =
  /^[\w+.-]+:\/\/\/?(discover|matches|dates|you|premium|settings|chat\/[\da-f-]{36})$/;

export function buildLinkingOptions(deepLinks: DeepLinks): LinkingOptions<RootRoutes> {
  return {
    prefixes: deepLinks.prefixes,
    getInitialURL: deepLinks.getInitialUrl,
    subscribe: deepLinks.subscribeToUrls,
    filter: (url) => LINK_PATTERN.test(url),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Discover: 'discover', Matches: 'matches', Dates: 'dates', You: 'you' } },
        Chat: 'chat/:matchId',
        Premium: 'premium',
        Settings: 'settings',
      },
    },
  };
}
