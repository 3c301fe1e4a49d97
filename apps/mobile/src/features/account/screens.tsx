import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { DeleteAccountScreen } from './delete-account-screen.tsx';
import { ExportDataScreen } from './export-data-screen.tsx';

export function renderAccountScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete account' }}
      />
      <RootStack.Screen
        name="ExportData"
        component={ExportDataScreen}
        options={{ title: 'Your data' }}
      />
    </>
  );
}
