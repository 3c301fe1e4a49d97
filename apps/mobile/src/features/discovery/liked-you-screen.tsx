import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useShowPaywall } from '../premium/use-show-paywall.ts';
import { MemberHeading } from './member-heading.tsx';
import { useReceivedLikes } from './use-received-likes.ts';

function ReceivedLikeRow({ profile, comment }: ApiSchemas['ReceivedLike']): ReactElement {
  const navigation = useRootNavigation();
  const { totalScore } = profile.compatibility;
  return (
    <Touchable
      label={`View ${profile.name}'s profile`}
      accessibilityValue={{ text: `${totalScore}% aligned. ${comment?.text ?? ''}` }}
      onPress={() => navigation.navigate('ProfileDetail', { userId: profile.id })}
    >
      <Card>
        <Row gap={12}>
          <Avatar photo={profile.photos[0]} />
          <Column style={layoutStyles.fill}>
            <MemberHeading profile={profile} isCompact />
          </Column>
          <Text variant="subheading" color="primary">
            {totalScore}%
          </Text>
        </Row>
        {profile.hasSuperLikedViewer && (
          <Row>
            <Chip label="Super Liked you" icon={Star} color="accent" />
          </Row>
        )}
        {comment && (
          <Column gap={2}>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {comment.quotedText}
            </Text>
            <Text>“{comment.text}”</Text>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

export function LikedYouScreen(): ReactElement {
  const query = useReceivedLikes();
  const showPaywall = useShowPaywall();
  const emptyState = query.data?.pages[0]?.isLocked ? (
    <EmptyState
      icon={Heart}
      title="See who liked you with Premium"
      action={{ label: 'See plans', onPress: () => void showPaywall({ reason: 'liked_you' }) }}
    />
  ) : (
    <EmptyState
      icon={Heart}
      title="No new likes"
      message="When someone likes you, you'll see them here first."
    />
  );
  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={query}
        getItemKey={(like) => like.profile.id}
        renderItem={(like) => <ReceivedLikeRow {...like} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
