import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { formatDateTime } from '../../ui/format-time.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { describeOutcome } from './labels.ts';

export function AuditEntryRow({ entry }: { entry: ApiSchemas['AuditEntry'] }): ReactElement {
  const { reason, moderatorName, createdAt } = entry;
  return (
    <Column accessible gap={2}>
      <Text variant="smallStrong">{describeOutcome(entry)}</Text>
      {reason ? <Text variant="small">{reason}</Text> : null}
      <Text variant="caption" color="textMuted">
        By {moderatorName ?? 'a former moderator'} · {formatDateTime(createdAt)}
      </Text>
    </Column>
  );
}
