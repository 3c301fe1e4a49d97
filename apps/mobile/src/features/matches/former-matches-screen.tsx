import { useInfiniteQuery } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatDate } from '../../ui/format-time.ts';
import { Notice } from '../../ui/notice.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { PersonRow } from './person-row.tsx';

export function FormerMatchesScreen({ navigation }: ScreenProps<'FormerMatches'>): ReactElement {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: ['matches', 'former'],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/former-matches', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    staleTime: 0,
  });
  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={query}
        header={
          <Notice message="You can still report someone after a match has ended. We never tell them who did." />
        }
        getItemKey={(match) => match.id}
        renderItem={({ partnerId: userId, partnerName: name, createdAt }) => (
          <PersonRow
            name={name}
            description={`Matched ${formatDate(createdAt)}`}
            actionLabel="Report"
            onPress={() => navigation.navigate('Report', { userId, name })}
          />
        )}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title="No former matches"
            message="To report a current match, open the menu in your chat."
          />
        }
      />
    </Screen>
  );
}
