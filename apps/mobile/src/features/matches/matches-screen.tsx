import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { LikedYouRow } from '../discovery/liked-you-row.tsx';
import { NotificationsButton } from '../notifications/notifications-button.tsx';
import { MatchRow } from './match-row.tsx';
import { useMatches } from './use-matches.ts';

function MatchList({ header }: { header: ReactElement }): ReactElement {
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();
  return (
    <PaginatedList
      query={useMatches()}
      header={header}
      itemGap={4}
      getItemKey={(match) => match.id}
      renderItem={(match) => <MatchRow match={match} currentTime={currentTime} />}
      emptyState={
        <EmptyState
          icon={MessageCircleHeart}
          title="No matches yet"
          message="When you and someone like each other, you can talk here."
          action={{
            label: 'Find people',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}

export function MatchesScreen(): ReactElement {
  return (
    <TabScreen title="Matches" actions={<NotificationsButton />} isScrollable={false}>
      <MatchList header={<LikedYouRow />} />
    </TabScreen>
  );
}
