import type { RequestContext } from '../../http/request-context.ts';
import type { Message } from '../chat/index.ts';
import { loadDatePlanViews } from '../date-plans/index.ts';
import { loadGameViews } from '../games/index.ts';
import { loadMemberSummaries } from '../profiles/index.ts';
import type { MatchRow } from './match-repository.ts';
import { listLatestMessages } from './message-repository.ts';
import type { MatchSummary, MessageView } from './schemas.ts';

/** Omits a card whose match ended during the request, since its row is no longer readable. */
export async function loadMessageViews(
  context: RequestContext,
  messages: Message[],
): Promise<MessageView[]> {
  const { game: gameMessages, date: dateMessages } = Object.groupBy(messages, ({ kind }) => kind);
  const games = gameMessages && (await loadGameViews(context, listIds(gameMessages)));
  const datePlans = dateMessages && (await loadDatePlanViews(context, listIds(dateMessages)));

  return messages.flatMap(({ kind, ...message }): MessageView[] => {
    switch (kind) {
      case 'text':
        return [{ ...message, kind }];
      case 'game': {
        const game = games?.get(message.id);
        return game ? [{ ...message, kind, game }] : [];
      }
      case 'date': {
        const datePlan = datePlans?.get(message.id);
        return datePlan ? [{ ...message, kind, datePlan }] : [];
      }
    }
  });
}

export async function loadMatchSummaries(
  context: RequestContext,
  rows: MatchRow[],
): Promise<MatchSummary[]> {
  const partnerIds = rows.map(({ partnerId }) => partnerId);
  const partners = await loadMemberSummaries(context, partnerIds);
  const lastMessages = await listLatestMessages(context.transaction, listIds(rows), {
    orderColumn: 'changeSequence',
    limit: 1,
  });
  const views = await loadMessageViews(context, lastMessages);
  const viewsByMatchId = new Map(views.map((view) => [view.matchId, view]));

  return rows.flatMap((row) => {
    const partner = partners.get(row.partnerId);
    return partner ? [{ ...row, partner, lastMessage: viewsByMatchId.get(row.id) ?? null }] : [];
  });
}

export function listIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
