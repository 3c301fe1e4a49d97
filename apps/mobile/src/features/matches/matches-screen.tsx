import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { memo, type ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { LikedYouRow } from '../discovery/liked-you-row.tsx';
import { NotificationsButton } from '../notifications/notifications-button.tsx';
import { PushPrompt } from '../notifications/push-prompt.tsx';
import { MatchRow } from './match-row.tsx';
import { useMatches } from './use-matches.ts';

const ListHeader = memo(function ListHeader({ hasMatches }: { hasMatches: boolean }): ReactElement {
  return (
    <Column gap={12}>
      <LikedYouRow />
      {hasMatches && <PushPrompt />}
    </Column>
  );
});

function MatchList(): ReactElement {
  const query = useMatches();
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();
  return (
    <PaginatedList
      query={query}
      header={<ListHeader hasMatches={Boolean(query.data?.pages[0]?.items.length)} />}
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
      <MatchList />
    </TabScreen>
  );
}
