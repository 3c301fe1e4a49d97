import { getInterestLabel, GOAL_LABELS, summarizeCompatibility } from '@overlap/domain';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Chip } from '../../ui/chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { buildComparison } from '../compatibility/build-comparison.ts';
import { describeAxisScores, RadarShape } from '../compatibility/radar-shape.tsx';
import { MemberHeading } from './member-heading.tsx';
import { PhotoPager } from './photo-pager.tsx';
import type { MemberDetail } from './use-member-profile.ts';

const MAX_CHIP_COUNT = 3;
// Below this window height, relative to the font scale, the chips would crowd out the photo.
const MIN_HEIGHT_FOR_CHIPS = 660;
const MAX_NARROW_WIDTH = 340;

type ProfileCardProps = Pick<MemberDetail, 'profile' | 'viewer'>;

/** One goal and then interests, with those that the viewer shares first. */
function listChipLabels({ profile, viewer }: ProfileCardProps): string[] {
  const goal =
    profile.goals.find((candidate) => viewer.goals.includes(candidate)) ?? profile.goals[0];
  const sharedInterests = profile.interests.filter((id) => viewer.interests.includes(id));
  const interestLabels = [...new Set([...sharedInterests, ...profile.interests])].map(
    getInterestLabel,
  );
  return [...(goal ? [GOAL_LABELS[goal]] : []), ...interestLabels].slice(0, MAX_CHIP_COUNT);
}

export const ProfileCard = memo(function ProfileCard({
  profile,
  viewer,
}: ProfileCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width <= MAX_NARROW_WIDTH;
  const { totalScore, axisScores } = profile.compatibility;
  const reason = summarizeCompatibility(buildComparison(viewer, profile));
  const openProfile = (): void => navigation.navigate('ProfileDetail', { userId: profile.id });

  return (
    <View style={styles.card}>
      <PhotoPager photos={profile.photos} onPress={openProfile} />
      {profile.hasSuperLikedViewer && (
        <View style={styles.superLikeBadge}>
          <Chip label="Super Liked you" icon={Star} color="accent" />
        </View>
      )}
      <Touchable
        label={`View ${profile.name}'s profile`}
        accessibilityValue={{
          text: `${profile.age}, ${profile.cityName}. ${totalScore}% aligned: ${describeAxisScores(axisScores)}. ${reason}`,
        }}
        onPress={openProfile}
        style={styles.summary}
      >
        <Row justify="space-between">
          <MemberHeading profile={profile} />
          <Row gap={2}>
            <RadarShape axisScores={axisScores} radius={isNarrow ? 17 : 24} />
            <Text
              variant={isNarrow ? 'subheading' : 'heading'}
              color="primary"
              maxFontSizeMultiplier={1.2}
            >
              {totalScore}%
            </Text>
          </Row>
        </Row>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {reason}
        </Text>
        {height / fontScale >= MIN_HEIGHT_FOR_CHIPS && (
          <Row gap={6} style={styles.chips}>
            {listChipLabels({ profile, viewer }).map((label) => (
              <Chip key={label} label={label} />
            ))}
          </Row>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.largeCard,
    borderWidth: 1,
  },
  superLikeBadge: { position: 'absolute', top: 28, left: 16 },
  summary: { gap: 4, padding: 16, paddingTop: 8 },
  chips: { flexWrap: 'wrap', marginTop: 4 },
}));
