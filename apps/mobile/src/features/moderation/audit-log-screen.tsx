import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { AuditEntryRow } from './audit-entry-row.tsx';
import { UNNAMED_MEMBER_LABEL } from './labels.ts';
import { useAuditLog } from './use-queues.ts';

export function AuditLogScreen(): ReactElement {
  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={useAuditLog()}
        getItemKey={({ id }) => id}
        renderItem={(entry) => (
          <Card>
            <Text variant="subheading">{entry.targetName ?? UNNAMED_MEMBER_LABEL}</Text>
            <AuditEntryRow entry={entry} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="No decisions yet"
            message="Every moderator's decisions will be listed here."
          />
        }
      />
    </Screen>
  );
}
