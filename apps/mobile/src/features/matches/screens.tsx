import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { BlockedMembersScreen } from './blocked-members-screen.tsx';
import { FormerMatchesScreen } from './former-matches-screen.tsx';

export function renderMatchScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="FormerMatches"
        component={FormerMatchesScreen}
        options={{ title: 'Former matches' }}
      />
      <RootStack.Screen
        name="BlockedMembers"
        component={BlockedMembersScreen}
        options={{ title: 'Blocked people' }}
      />
    </>
  );
}
