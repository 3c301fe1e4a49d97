import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { createEmitter } from '../../test/harness/emitter.ts';
import { buildLinkingOptions } from './linking.ts';
import { RootStack } from './root-stack.ts';
import type { RootRoutes } from './routes.ts';

const MATCH_ID = '0b9c7f3e-5a41-4d0e-9c55-1f2a3b4c5d6e';
const EmptyScreen = () => null;

async function launchWithUrl(initialUrl: string | null) {
  const urls = createEmitter<[string]>();
  const navigationRef = createNavigationContainerRef<RootRoutes>();
  const linking = buildLinkingOptions({
    prefixes: ['overlap://'],
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: urls.subscribe,
  });
  await render(
    <NavigationContainer ref={navigationRef} linking={linking}>
      <RootStack.Navigator>
        {(['Tabs', 'Chat', 'Premium', 'DeleteAccount'] as const).map((name) => (
          <RootStack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>,
  );
  return {
    openUrl: (url: string) => act(() => urls.emit(url)),
    listRoutes: () => navigationRef.getRootState()?.routes,
  };
}

test('a chat link at launch opens the chat above the tabs', async () => {
  const { listRoutes } = await launchWithUrl(`overlap://chat/${MATCH_ID}`);

  expect(listRoutes()).toMatchObject([
    { name: 'Tabs' },
    { name: 'Chat', params: { matchId: MATCH_ID } },
  ]);
});

test('a link opens its screen in a running app', async () => {
  const { openUrl, listRoutes } = await launchWithUrl(null);

  await openUrl('overlap://premium');

  expect(listRoutes()).toMatchObject([{ name: 'Tabs' }, { name: 'Premium' }]);
});

test('a tab link returns to the existing tabs', async () => {
  const { openUrl, listRoutes } = await launchWithUrl('overlap://premium');

  await openUrl('overlap://dates');

  expect(listRoutes()).toMatchObject([{ name: 'Tabs', params: { screen: 'Dates' } }]);
});

test.each([
  'overlap://DeleteAccount',
  'overlap://chat/not-an-id',
  `overlap://chat/${MATCH_ID}?matchId=other`,
  'other://premium',
])('ignores %s', async (url) => {
  const { listRoutes } = await launchWithUrl(url);

  expect(listRoutes()).toMatchObject([{ name: 'Tabs' }]);
});
