import { PROFILE_CHAPTERS, type ProfileChapter } from '@overlap/domain';
import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { ChapterEditor } from '../profile/chapter-editor.tsx';
import { useTimeZoneSynchronization } from '../profile/use-time-zone-synchronization.ts';
import { OnboardingHeader } from './onboarding-header.tsx';

type ChapterRoutes = Record<ProfileChapter, undefined>;

// A stack resumed at a later chapter would have no history for Android's back button.
const Chapters = createBottomTabNavigator<ChapterRoutes>();

function OnboardingChapter({
  route: { name: chapter },
  navigation,
}: BottomTabScreenProps<ChapterRoutes>): ReactElement {
  const nextChapter = PROFILE_CHAPTERS[PROFILE_CHAPTERS.indexOf(chapter) + 1];
  return (
    <ChapterEditor
      chapter={chapter}
      isEditing={false}
      header={<OnboardingHeader chapter={chapter} onBack={() => navigation.goBack()} />}
      // After the last chapter, the root navigator replaces this screen.
      onSaved={() => nextChapter && navigation.navigate(nextChapter)}
    />
  );
}

export function OnboardingScreen(): ReactElement {
  const { onboardingStep } = useCurrentUser();
  useTimeZoneSynchronization();
  return (
    <Chapters.Navigator
      initialRouteName={PROFILE_CHAPTERS[onboardingStep]}
      backBehavior="order"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {PROFILE_CHAPTERS.map((chapter) => (
        <Chapters.Screen key={chapter} name={chapter} component={OnboardingChapter} />
      ))}
    </Chapters.Navigator>
  );
}
