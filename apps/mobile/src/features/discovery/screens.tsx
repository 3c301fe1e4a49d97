import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { HEADERLESS_OPTIONS, SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { FiltersScreen } from './filters-screen.tsx';
import { LikeCommentScreen } from './like-comment-screen.tsx';
import { LikedYouScreen } from './liked-you-screen.tsx';
import { MatchMomentScreen } from './match-moment-screen.tsx';
import { ProfileDetailScreen } from './profile-detail-screen.tsx';

export function renderDiscoveryScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="ProfileDetail"
        component={ProfileDetailScreen}
        options={{ title: '' }}
      />
      <RootStack.Screen
        name="LikeComment"
        component={LikeCommentScreen}
        options={{ ...SHEET_OPTIONS, title: 'Like with a comment' }}
      />
      <RootStack.Screen
        name="MatchMoment"
        component={MatchMomentScreen}
        options={{ ...HEADERLESS_OPTIONS, animation: 'fade' }}
      />
      <RootStack.Screen name="Filters" component={FiltersScreen} options={SHEET_OPTIONS} />
      <RootStack.Screen
        name="LikedYou"
        component={LikedYouScreen}
        options={{ title: 'Liked you' }}
      />
    </>
  );
}
