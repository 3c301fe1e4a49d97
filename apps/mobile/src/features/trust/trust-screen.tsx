import type { TrustReason } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { formatDate } from '../../ui/format-time.ts';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { TrustOverview } from './trust-overview.tsx';
import { useTrustAdjustments, useTrustSummary } from './use-trust.ts';

const REASON_LABELS: Record<TrustReason, string> = {
  verified: 'You got verified',
  verification_lapsed: 'Your verification lapsed',
  date_met: 'You both confirmed a date',
  report_actioned: 'A report was upheld',
  report_reversed: 'A report was overturned',
  message_flagged: 'You sent a flagged message',
  message_cleared: 'A moderator cleared your message',
};

function AdjustmentRow({ reason, points, createdAt }: ApiSchemas['TrustAdjustment']): ReactElement {
  return (
    <Row accessible>
      <Column style={layoutStyles.fill}>
        <Text>{REASON_LABELS[reason]}</Text>
        <Text variant="small" color="textMuted">
          {formatDate(createdAt)}
        </Text>
      </Column>
      <Text variant="bodyStrong" color={points > 0 ? 'accent' : 'primary'}>
        {points > 0 ? `+${points}` : `−${-points}`}
      </Text>
    </Row>
  );
}

export function TrustScreen(): ReactElement {
  const summaryQuery = useTrustSummary();
  const adjustmentsQuery = useTrustAdjustments();
  return (
    <Screen isScrollable={false}>
      <QueryContent query={summaryQuery}>
        {(summary) => (
          <PaginatedList
            query={adjustmentsQuery}
            header={<TrustOverview summary={summary} />}
            getItemKey={({ id }) => id}
            renderItem={(adjustment) => <AdjustmentRow {...adjustment} />}
            emptyState={
              <Text color="textMuted">Every change to your score will be listed here.</Text>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
