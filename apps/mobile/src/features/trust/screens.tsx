import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SelfieScreen } from './selfie-screen.tsx';
import { TrustScreen } from './trust-screen.tsx';
import { VerificationScreen } from './verification-screen.tsx';

export function renderTrustScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Trust" component={TrustScreen} options={{ title: 'Trust score' }} />
      <RootStack.Screen name="Verification" component={VerificationScreen} />
      <RootStack.Screen name="Selfie" component={SelfieScreen} options={{ title: 'Your pose' }} />
    </>
  );
}
