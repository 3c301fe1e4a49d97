import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { JournalScreen } from './journal-screen.tsx';
import { NoteEditorScreen } from './note-editor-screen.tsx';

export function renderJournalScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Journal" component={JournalScreen} />
      <RootStack.Screen
        name="NoteEditor"
        component={NoteEditorScreen}
        options={{ title: 'Private note' }}
      />
    </>
  );
}
