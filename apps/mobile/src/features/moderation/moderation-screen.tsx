import type { CaseKind } from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { QUEUE_LABELS } from './labels.ts';
import { fetchFirstCaseId, useQueueCounts } from './use-queues.ts';

type QueueCount = ApiSchemas['QueueCount'];

const QUEUE_ICONS: Record<CaseKind, LucideIcon> = {
  report: Flag,
  flagged_text: MessageSquareWarning,
  photo: Images,
  verification: BadgeCheck,
  appeal: Scale,
  ban: Ban,
};

function QueueRow({ kind, caseCount, urgentCount }: QueueCount): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      label={QUEUE_LABELS[kind]}
      description={kind === 'ban' ? undefined : `${caseCount || 'None'} waiting`}
      icon={QUEUE_ICONS[kind]}
      accessory={urgentCount > 0 && <Chip label={`${urgentCount} urgent`} />}
      onPress={() => navigation.navigate('ModerationQueue', { caseKind: kind })}
    />
  );
}

function NextCaseButton({ caseKind }: { caseKind: CaseKind }): ReactElement {
  const api = useApi();
  const navigation = useRootNavigation();
  const openCase = useMutation({
    mutationFn: () => fetchFirstCaseId(api, caseKind),
    onSuccess: (caseId) =>
      caseId
        ? navigation.navigate('ModerationCase', { caseKind, caseId })
        : navigation.navigate('ModerationQueue', { caseKind }),
  });
  return (
    <Button
      label="Review the next case"
      variant="tonal"
      isLoading={openCase.isPending}
      onPress={openCase.mutate}
    />
  );
}

function QueueOverview({ counts }: { counts: QueueCount[] }): ReactElement {
  const navigation = useRootNavigation();
  const queues = counts.filter(({ kind }) => kind !== 'ban');
  const bans = counts.find(({ kind }) => kind === 'ban');
  const nextQueue =
    queues.find(({ urgentCount }) => urgentCount > 0) ??
    queues.find(({ caseCount }) => caseCount > 0);
  return (
    <>
      {nextQueue ? (
        <NextCaseButton caseKind={nextQueue.kind} />
      ) : (
        <Notice icon={CheckCheck} message="All caught up. New cases will appear here." />
      )}
      <ListSection>
        {queues.map((queue) => (
          <QueueRow key={queue.kind} {...queue} />
        ))}
      </ListSection>
      <ListSection title="Past decisions">
        {bans && <QueueRow {...bans} />}
        <ListRow
          label="Audit log"
          icon={ScrollText}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListSection>
    </>
  );
}

export function ModerationScreen(): ReactElement {
  const countsQuery = useQueueCounts();
  useRefetchOnFocus(countsQuery);
  return (
    <TabScreen title="Moderation">
      <QueryContent query={countsQuery}>
        {(counts) => <QueueOverview counts={counts} />}
      </QueryContent>
    </TabScreen>
  );
}
