import { useQueueCounts } from './use-queues.ts';

/** Active bans are not counted: they await no decision. */
export function useOpenCaseCount(): number {
  const { data: queues = [] } = useQueueCounts();
  return queues
    .filter(({ kind }) => kind !== 'ban')
    .reduce((total, { caseCount }) => total + caseCount, 0);
}
