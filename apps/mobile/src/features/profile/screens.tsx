import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { CHAPTER_HEADINGS } from './chapters/chapter-headings.ts';
import { EditChapterScreen, EditProfileScreen } from './edit-profile-screens.tsx';

export function renderProfileScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: 'Edit profile' }}
      />
      <RootStack.Screen
        name="EditChapter"
        component={EditChapterScreen}
        options={({ route }) => ({ title: CHAPTER_HEADINGS[route.params.chapter].name })}
      />
    </>
  );
}
