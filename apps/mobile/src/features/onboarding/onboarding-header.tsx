import { ONBOARDING_CHAPTER_COUNT, PROFILE_CHAPTERS, type ProfileChapter } from '@overlap/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII, SCREEN_PADDING } from '../../ui/theme.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { CHAPTER_HEADINGS } from '../profile/chapters/chapter-headings.ts';

interface OnboardingHeaderProps {
  chapter: ProfileChapter;
  onBack: () => void;
}

export function OnboardingHeader({ chapter, onBack }: OnboardingHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const showMenu = useShowMenu();
  const signOut = useSignOut();
  const chapterNumber = PROFILE_CHAPTERS.indexOf(chapter) + 1;

  const showAccountMenu = (): void =>
    showMenu({
      items: [
        { label: 'Sign out', onPress: () => signOut.mutate() },
        {
          label: 'Delete my account and data',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ],
    });

  return (
    <View style={styles.header}>
      <Row
        gap={4}
        accessible
        role="progressbar"
        aria-label="Profile progress"
        aria-valuemin={0}
        aria-valuenow={chapterNumber}
        aria-valuemax={ONBOARDING_CHAPTER_COUNT}
      >
        {PROFILE_CHAPTERS.map((name, index) => (
          <View key={name} style={[styles.segment, index < chapterNumber && styles.reached]} />
        ))}
      </Row>
      <Row gap={0}>
        {chapterNumber > 1 && (
          <IconButton
            label="Previous chapter"
            icon={ChevronLeft}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <Text variant="small" color="textMuted" style={layoutStyles.fill}>
          {`Chapter ${chapterNumber} of ${ONBOARDING_CHAPTER_COUNT} · ${CHAPTER_HEADINGS[chapter].name}`}
        </Text>
        <IconButton
          label="Account options"
          icon={Ellipsis}
          onPress={showAccountMenu}
          style={styles.menuButton}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  segment: { flex: 1, height: 5, backgroundColor: colors.border, borderRadius: RADII.pill },
  reached: { backgroundColor: colors.primary },
  backButton: { marginLeft: -SCREEN_PADDING },
  menuButton: { marginRight: -8 },
}));
