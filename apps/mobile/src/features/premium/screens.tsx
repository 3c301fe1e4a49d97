import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { PaywallScreen } from './paywall-screen.tsx';
import { PremiumScreen } from './premium-screen.tsx';

export function renderPremiumScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Premium" component={PremiumScreen} />
      <RootStack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ ...SHEET_OPTIONS, title: 'Premium' }}
      />
    </>
  );
}
