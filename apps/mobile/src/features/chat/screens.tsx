import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { HEADERLESS_OPTIONS } from '../../navigation/stack-options.tsx';
import { ChatScreen } from './chat-screen.tsx';

export function renderChatScreens(): ReactElement {
  return (
    <RootStack.Screen
      name="Chat"
      component={ChatScreen}
      getId={({ params }) => params.matchId}
      options={HEADERLESS_OPTIONS}
    />
  );
}
