import { setTimeout } from 'node:timers/promises';
import { addDuration, MEETING_PROMPT_DELAY_MS } from '@overlap/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies.ts';
import type { MessageView } from '../../src/features/conversations/schemas.ts';
import type { App } from '../../src/http/route-types.ts';
import { createApiClient } from './api-client.ts';
import { answerDatePlans, playOpenGames, readChat } from './chat-actions.ts';
import { REPLIES, sendDemoMessage } from './demo-messages.ts';
import { selectDemoProfileIds } from './identifiers.ts';
import { registerPeriodicTask } from './periodic-task.ts';

/** A chat in which the demo profile `userId` has an unread change or an open "Did you meet?". */
interface PendingChat {
  matchId: string;
  userId: string;
  sentMessageCount: number;
}

async function listPendingChats({ database, clock }: Dependencies): Promise<PendingChat[]> {
  const maxFinishedSlot = addDuration(clock.getCurrentTime(), -MEETING_PROMPT_DELAY_MS);
  const { rows } = await sql<PendingChat>`
    with demo_profiles as ${selectDemoProfileIds(database)}
    select match_id, user_id, (
      select count(*)::integer from messages
      where match_id = chats.match_id and sender_id = chats.user_id
    ) as sent_message_count
    from match_members as chats join demo_profiles using (user_id)
    where match_ended_at is null
      -- Two demo profiles would reply to each other forever.
      and partner_id not in (select user_id from demo_profiles)
      and (unread_count > 0 or exists (
        select from date_plans
        where match_id = chats.match_id and state = 'confirmed' and chosen_slot <= ${maxFinishedSlot}
          and id not in (select date_plan_id from meeting_answers where user_id = chats.user_id)
      ))
  `.execute(database);
  return rows;
}

function hasUnansweredText(messages: MessageView[], userId: string): boolean {
  const lastSentSequence = messages.find(({ senderId }) => senderId === userId)?.sequence ?? 0;
  return messages.some(({ kind, sequence }) => kind === 'text' && sequence > lastSentSequence);
}

async function respondInChat(app: App, chat: PendingChat, typingDurationMs: number): Promise<void> {
  const { matchId, userId, sentMessageCount } = chat;
  const { clock } = app.dependencies;
  const profile = await createApiClient(app, userId);
  const messages = await readChat(profile, matchId);
  await playOpenGames(profile, messages);
  await answerDatePlans(profile, matchId, clock.getCurrentTime());

  const reply = REPLIES[sentMessageCount % REPLIES.length];
  if (reply && hasUnansweredText(messages, userId)) {
    await profile.post(`/v1/matches/${matchId}/typing`);
    await setTimeout(typingDurationMs);
    await sendDemoMessage(profile, matchId, reply, clock.getCurrentTime());
  }
}

/** Demo profiles read their chats within `delayMs`, and then type a reply for `delayMs`. */
export function registerResponder(app: App, delayMs: number): void {
  registerPeriodicTask(app, delayMs, async () => {
    const chats = await listPendingChats(app.dependencies);
    await Promise.all(chats.map((chat) => respondInChat(app, chat, delayMs)));
  });
}
