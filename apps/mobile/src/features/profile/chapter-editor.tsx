import type { ProfileChapter } from '@overlap/domain';
import type { ComponentType, ReactElement } from 'react';
import { AboutForm } from './about/about-form.tsx';
import { BasicsForm } from './basics/basics-form.tsx';
import { ChapterLoader, type ChapterProps } from './chapters/chapter-screen.tsx';
import { GoalsForm } from './goals/goals-form.tsx';
import { LifestyleForm } from './lifestyle/lifestyle-form.tsx';
import { PhotosForm } from './photos/photos-form.tsx';
import { useOwnProfile } from './use-own-profile.ts';
import { ValuesForm } from './values/values-form.tsx';

const CHAPTER_FORMS: Record<ProfileChapter, ComponentType<ChapterProps>> = {
  basics: BasicsForm,
  photos: PhotosForm,
  about: AboutForm,
  lifestyle: LifestyleForm,
  values: ValuesForm,
  goals: GoalsForm,
};

/** The screen of one chapter, in onboarding and in Edit profile. */
export function ChapterEditor(props: Omit<ChapterProps, 'profile'>): ReactElement {
  const Form = CHAPTER_FORMS[props.chapter];
  return (
    <ChapterLoader query={useOwnProfile()} header={props.header}>
      {(profile) => <Form {...props} profile={profile} />}
    </ChapterLoader>
  );
}
