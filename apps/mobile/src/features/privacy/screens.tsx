import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { DevicesScreen } from './devices/devices-screen.tsx';
import { HiddenContactsScreen } from './hidden-contacts/hidden-contacts-screen.tsx';
import { NewHiddenContactScreen } from './hidden-contacts/new-hidden-contact-screen.tsx';
import { IdentifierCodeScreen, NewIdentifierScreen } from './identifiers/identifier-screens.tsx';
import { PrivacyScreen } from './privacy-screen.tsx';

export function renderPrivacyScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{ title: 'Privacy and safety' }}
      />
      <RootStack.Screen
        name="HiddenContacts"
        component={HiddenContactsScreen}
        options={{ title: 'People you know' }}
      />
      <RootStack.Screen
        name="NewHiddenContact"
        component={NewHiddenContactScreen}
        options={{ title: 'Hide from someone' }}
      />
      <RootStack.Screen
        name="Devices"
        component={DevicesScreen}
        options={{ title: 'Signed-in devices' }}
      />
      <RootStack.Screen
        name="NewIdentifier"
        component={NewIdentifierScreen}
        options={{ title: '' }}
      />
      <RootStack.Screen
        name="IdentifierCode"
        component={IdentifierCodeScreen}
        options={{ title: '' }}
      />
    </>
  );
}
