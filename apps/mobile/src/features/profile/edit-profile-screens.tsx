import { PROFILE_CHAPTERS, type ProfileChapter } from '@overlap/domain';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ChapterEditor } from './chapter-editor.tsx';
import { CHAPTER_HEADINGS } from './chapters/chapter-headings.ts';
import { ProfileSummary } from './profile-summary.tsx';

const CHAPTER_ROWS: Record<ProfileChapter, { icon: LucideIcon; description: string }> = {
  basics: { icon: UserRound, description: 'Name, birthdate, gender and orientation' },
  photos: { icon: Images, description: 'Add, reorder or delete' },
  about: { icon: PenLine, description: 'Bio, prompts and interests' },
  lifestyle: { icon: Sun, description: 'Habits, energy and kids' },
  values: { icon: Star, description: 'Your ranking and top three' },
  goals: { icon: Compass, description: "Who you'd like to meet, and where" },
};

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  return (
    <Screen>
      <ProfileSummary />
      <ListSection>
        {PROFILE_CHAPTERS.map((chapter) => (
          <ListRow
            key={chapter}
            label={CHAPTER_HEADINGS[chapter].name}
            {...CHAPTER_ROWS[chapter]}
            onPress={() => navigation.navigate('EditChapter', { chapter })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

export function EditChapterScreen({ route, navigation }: ScreenProps<'EditChapter'>): ReactElement {
  return (
    <ChapterEditor chapter={route.params.chapter} isEditing onSaved={() => navigation.goBack()} />
  );
}
