import { useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

/** The count of proposals and meeting prompts that wait for the member's answer. */
export function usePendingDateCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['dates', 'unanswered-count'],
    queryFn: () => readBody(api.GET('/v1/date-plans/unanswered-count')),
    // `match_changed` would also refetch for each chat message.
    meta: { isPersisted: true, invalidatedBy: ['notifications_changed', 'match_ended'] },
  });
  return data?.unansweredCount ?? 0;
}
