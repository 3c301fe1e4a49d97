import { randomInt } from 'node:crypto';
import {
  findSlotViolation,
  listDatePlanActions,
  TWO_TRUTHS_STATEMENT_COUNT,
  type DatePlanView,
  type GameMove,
  type GameView,
} from '@overlap/domain';
import type { Page } from '../../src/database/pagination.ts';
import type { MatchSummary, MessageView } from '../../src/features/conversations/schemas.ts';
import type { ApiClient } from './api-client.ts';

const ROULETTE_ANSWER = 'I have three answers and a story for each. Ask me over coffee?';

/** Marks the chat as read, and returns its latest messages, newest first. */
export async function readChat(reader: ApiClient, matchId: string): Promise<MessageView[]> {
  const { lastSequence } = await reader.get<MatchSummary>(`/v1/matches/${matchId}`);
  await reader.put(`/v1/matches/${matchId}/read-marker`, { sequence: lastSequence });
  const { items } = await reader.get<Page<MessageView>>(`/v1/matches/${matchId}/messages`);
  return items;
}

function generateMove(game: GameView): GameMove {
  switch (game.kind) {
    case 'two_truths':
      return { kind: game.kind, guessIndex: randomInt(TWO_TRUTHS_STATEMENT_COUNT) };
    case 'this_or_that':
    case 'would_you_rather':
      return { kind: game.kind, optionIndex: randomInt(game.prompt.options.length) };
    case 'roulette':
      return { kind: game.kind, answer: ROULETTE_ANSWER };
    case 'emoji_story': {
      const turnIndex = game.turns.length;
      return { kind: game.kind, turnIndex, emoji: turnIndex === 1 ? '🌧️🏃☕' : '🌅🥂🎉' };
    }
  }
}

export async function playOpenGames(player: ApiClient, messages: MessageView[]): Promise<void> {
  for (const message of messages) {
    if (message.kind === 'game' && message.game.nextPlayer === 'viewer') {
      await player.post(`/v1/matches/${message.matchId}/games/${message.game.id}/moves`, {
        move: generateMove(message.game),
      });
    }
  }
}

/** Accepts the first valid slot of each proposal, and answers "Did you meet?" with yes. */
export async function answerDatePlans(
  member: ApiClient,
  matchId: string,
  currentTime: Date,
): Promise<void> {
  const { items } = await member.get<Page<{ datePlan: DatePlanView }>>(
    '/v1/date-plans?section=unanswered',
  );
  for (const { datePlan } of items.filter((item) => item.datePlan.matchId === matchId)) {
    const { id, revision, slots } = datePlan;
    const actions = listDatePlanActions(datePlan, currentTime);
    if (actions.includes('accept')) {
      const slotIndex = slots.findIndex((slot) => !findSlotViolation(new Date(slot), currentTime));
      await member.post(`/v1/date-plans/${id}/accept`, { revision, slotIndex });
    } else if (actions.includes('answer_meeting_prompt')) {
      await member.put(`/v1/date-plans/${id}/meeting-answer`, { hasMet: true });
    }
  }
}
