import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import {
  HEADERLESS_OPTIONS,
  renderScreenLayout,
  STACK_OPTIONS,
  useNavigationTheme,
} from '../../navigation/stack-options.tsx';
import type { SignInRoutes } from './routes.ts';
import { CodeScreen, IdentifierScreen, type SignInProps } from './sign-in-screens.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator({ onSignIn }: SignInProps): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{ ...STACK_OPTIONS, title: '' }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={HEADERLESS_OPTIONS} />
        <Stack.Screen name="Identifier" component={IdentifierScreen} />
        <Stack.Screen name="Code">
          {(props) => <CodeScreen {...props} onSignIn={onSignIn} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
