import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT, type ProfileChapter } from '@overlap/domain';

interface ChapterHeading {
  name: string;
  title: string;
  instruction: string;
}

export const CHAPTER_HEADINGS: Record<ProfileChapter, ChapterHeading> = {
  basics: {
    name: 'Basics',
    title: "Let's start with you",
    instruction: 'Others see your name and age, never your birthdate.',
  },
  photos: {
    name: 'Photos',
    title: 'Show who you are',
    instruction: `Add ${MIN_PHOTO_COUNT} to ${MAX_PHOTO_COUNT} photos. Hold and drag to reorder.`,
  },
  about: {
    name: 'About',
    title: 'In your own words',
    instruction: 'A short bio and three prompts give people something to ask about.',
  },
  lifestyle: {
    name: 'Lifestyle',
    title: 'How do you live?',
    instruction: 'There are no right answers. Slide to what feels true.',
  },
  values: {
    name: 'Values',
    title: 'What matters most to you?',
    instruction: 'Drag to rank. Star the three you live by.',
  },
  goals: {
    name: 'Goals and location',
    title: 'What are you looking for?',
    instruction: 'Choose everything that fits. You can change it later.',
  },
};
