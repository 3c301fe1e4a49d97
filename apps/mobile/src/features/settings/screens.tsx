import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SettingsScreen } from './settings-screen.tsx';

export function renderSettingsScreens(): ReactElement {
  return <RootStack.Screen name="Settings" component={SettingsScreen} />;
}
