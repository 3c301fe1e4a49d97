import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatDate } from '../../ui/format-time.ts';
import { Notice } from '../../ui/notice.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { PersonRow } from './person-row.tsx';
import { getBlockedName, useBlocks, useUnblockMember } from './use-blocks.ts';

export function BlockedMembersScreen(): ReactElement {
  const unblockMember = useUnblockMember();
  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={useBlocks()}
        header={<Notice message="People you block can't see or message you. We don't tell them." />}
        getItemKey={(block) => block.userId}
        renderItem={(block) => (
          <PersonRow
            name={getBlockedName(block)}
            description={`Blocked ${formatDate(block.createdAt)}`}
            actionLabel="Unblock"
            onPress={() => unblockMember.mutate(block)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile or in your chat."
          />
        }
      />
    </Screen>
  );
}
