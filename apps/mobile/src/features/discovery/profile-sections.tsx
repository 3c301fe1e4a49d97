import {
  GENDER_LABELS,
  getInterestLabel,
  getLifestyleLevelLabel,
  GOAL_LABELS,
  LIFESTYLE_DIMENSION_LABELS,
  LIFESTYLE_DIMENSIONS,
  PERSONAL_VALUE_LABELS,
} from '@overlap/domain';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Avatar, PhotoImage, type RemotePhoto } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { TrustBadge } from '../trust/trust-badge.tsx';
import { MemberHeading } from './member-heading.tsx';
import type { MemberDetail, MemberProfile } from './use-member-profile.ts';

const HEADER_BUTTONS_WIDTH = 128;

export function ProfileTitle({ profile }: { profile: MemberProfile }): ReactElement {
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  return (
    <Row style={{ maxWidth }}>
      <Avatar photo={profile.photos[0]} size={40} />
      <MemberHeading profile={profile} isCompact />
    </Row>
  );
}

export function BadgeSection({ profile }: { profile: MemberProfile }): ReactElement {
  return (
    <Row gap={6} style={layoutStyles.wrap}>
      {profile.hasSuperLikedViewer && <Chip label="Super Liked you" icon={Star} color="accent" />}
      <TrustBadge trustScore={profile.trustScore} />
      <Chip color="text" label={profile.genderDescription || GENDER_LABELS[profile.gender]} />
      {profile.orientation ? <Chip color="text" label={profile.orientation} /> : null}
    </Row>
  );
}

interface ChipGroupProps<Item> {
  title: string;
  items: Item[];
  viewerItems: Item[];
  getLabel: (item: Item) => string;
}

/** Highlights the items that the viewer shares. */
function ChipGroup<Item extends string>({
  title,
  items,
  viewerItems,
  getLabel,
}: ChipGroupProps<Item>): ReactElement | null {
  return items.length > 0 ? (
    <Column gap={6}>
      <Text variant="small" color="textMuted">
        {title}
      </Text>
      <Row gap={6} style={layoutStyles.wrap}>
        {items.map((item) => (
          <Chip
            key={item}
            label={getLabel(item)}
            color={viewerItems.includes(item) ? 'primary' : 'text'}
          />
        ))}
      </Row>
    </Column>
  ) : null;
}

export function AboutSection({ profile, viewer }: MemberDetail): ReactElement {
  return (
    <Card style={useStyles().about}>
      <Text variant="subheading" role="heading">
        About {profile.name}
      </Text>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <ChipGroup
        title="Looking for"
        items={profile.goals}
        viewerItems={viewer.goals}
        getLabel={(goal) => GOAL_LABELS[goal]}
      />
      <ChipGroup
        title="Lives by"
        items={profile.topValues}
        viewerItems={viewer.topValues}
        getLabel={(value) => PERSONAL_VALUE_LABELS[value]}
      />
      <ChipGroup
        title="Into"
        items={profile.interests}
        viewerItems={viewer.interests}
        getLabel={getInterestLabel}
      />
      <Column gap={6}>
        {LIFESTYLE_DIMENSIONS.map((dimension) => (
          <Row key={dimension} accessible justify="space-between">
            <Text variant="small" color="textMuted">
              {LIFESTYLE_DIMENSION_LABELS[dimension]}
            </Text>
            <Text align="right" style={layoutStyles.shrink}>
              {getLifestyleLevelLabel(dimension, profile.lifestyle[dimension])}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

interface CommentableProps {
  onComment?: () => void;
}

export function PromptSection({
  prompt,
  onComment,
}: CommentableProps & { prompt: MemberProfile['prompts'][number] }): ReactElement {
  return (
    <Card>
      <Row>
        <Column gap={4} style={layoutStyles.fill}>
          <Text variant="small" color="textMuted">
            {prompt.question}
          </Text>
          <Text variant="subheading">{prompt.answer}</Text>
        </Column>
        {onComment && (
          <IconButton
            label={`Comment on "${prompt.question}"`}
            icon={MessageCircleHeart}
            color="primary"
            onPress={onComment}
          />
        )}
      </Row>
    </Card>
  );
}

export function PhotoSection({
  photo,
  label,
  onComment,
}: CommentableProps & { photo: RemotePhoto; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <PhotoImage photo={photo} accessible accessibilityLabel={label} style={styles.photo} />
      {onComment && (
        <IconButton
          label={`Comment on ${label}`}
          icon={MessageCircleHeart}
          color="primary"
          onPress={onComment}
          style={styles.photoButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  about: { gap: 16 },
  photo: { aspectRatio: 4 / 5, borderRadius: RADII.card },
  photoButton: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    width: 52,
    height: 52,
    backgroundColor: colors.surface,
    borderRadius: RADII.pill,
  },
}));
