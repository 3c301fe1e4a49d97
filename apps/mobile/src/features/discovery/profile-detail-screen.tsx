import { MAX_PHOTO_COUNT } from '@overlap/domain';
import Heart from 'lucide-react-native/icons/heart';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Fragment, useLayoutEffect, type ReactElement } from 'react';
import { useIsOffline } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import { useRootNavigation, type ScreenProps } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { buildComparison } from '../compatibility/build-comparison.ts';
import { CompatibilitySection } from '../compatibility/compatibility-section.tsx';
import { ProfileMenuButton } from './profile-menu-button.tsx';
import {
  AboutSection,
  BadgeSection,
  PhotoSection,
  ProfileTitle,
  PromptSection,
} from './profile-sections.tsx';
import type { CommentSubject } from './routes.ts';
import { ProfileSwipeButtons } from './swipe-buttons.tsx';
import { useMemberProfile, type MemberDetail } from './use-member-profile.ts';
import { useSwipe } from './use-swipe.ts';

function ProfileContent(detail: MemberDetail): ReactElement {
  const { profile, viewer, relationship } = detail;
  const navigation = useRootNavigation();
  const getCommentHandler = (commentSubject: CommentSubject): (() => void) | undefined =>
    relationship.canSwipe
      ? () => navigation.navigate('LikeComment', { profile, commentSubject })
      : undefined;

  return (
    <>
      <BadgeSection profile={profile} />
      <CompatibilitySection
        totalScore={profile.compatibility.totalScore}
        comparison={buildComparison(viewer, profile)}
      />
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => {
        const photo = profile.photos[index];
        const prompt = profile.prompts[index];
        return (
          <Fragment key={index}>
            {photo && (
              <PhotoSection
                photo={photo}
                label={`photo ${index + 1}`}
                onComment={getCommentHandler({ subject: 'photo', photoId: photo.id })}
              />
            )}
            {index === 0 && <AboutSection {...detail} />}
            {prompt && (
              <PromptSection
                prompt={prompt}
                onComment={getCommentHandler({ subject: 'prompt', promptId: prompt.promptId })}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}

function ProfileActions({ profile, relationship }: MemberDetail): ReactElement {
  const { matchId, hasLiked } = relationship;
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();
  const swipe = useSwipe();
  const closeProfile = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (matchId) {
    return <Button label="Send a message" onPress={() => navigation.popTo('Chat', { matchId })} />;
  }
  if (hasLiked) {
    return <Notice icon={Heart} color="primary" message={`You liked ${profile.name}.`} />;
  }
  return (
    <ProfileSwipeButtons
      name={profile.name}
      isDisabled={isOffline || swipe.isPending}
      onSwipe={(kind) => swipe.mutate({ profile, kind, onSaved: closeProfile })}
    />
  );
}

export function ProfileDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProfileDetail'>): ReactElement {
  const { userId } = route.params;
  const query = useMemberProfile(userId);
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  const profile = query.data?.profile;

  useLayoutEffect(() => {
    if (profile) {
      navigation.setOptions({
        headerTitle: () => !isUnavailable && <ProfileTitle profile={profile} />,
        headerRight: () => <ProfileMenuButton userId={profile.id} name={profile.name} />,
      });
    }
  }, [navigation, profile, isUnavailable]);

  if (isUnavailable) {
    return (
      <Screen>
        <EmptyState
          icon={UserRoundX}
          title="This profile is no longer available"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={query.data && <ProfileActions {...query.data} />}>
      <QueryContent query={query}>{(detail) => <ProfileContent {...detail} />}</QueryContent>
    </Screen>
  );
}
