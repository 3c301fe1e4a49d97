import { HOUR_MS, MINUTE_MS } from '@overlap/domain';
import type { DiscoveryCards, MemberProfile } from '../../../src/features/discovery/schemas.ts';
import { createApiClient, type ApiClient } from '../api-client.ts';
import { answerDatePlans, playOpenGames, readChat } from '../chat-actions.ts';
import { sendDemoMessage } from '../demo-messages.ts';
import { CONVERSATIONS, type Conversation } from './conversations.ts';
import type { SeedMember } from './members.ts';
import type { SeedApp } from './seed-app.ts';

const MESSAGE_INTERVAL_MS = 7 * MINUTE_MS;
const LIKE_COMMENTS = [
  'I read this twice, and then sent it to my best friend.',
  'There is a story behind this, and I would love to hear it.',
  'Same here! I thought I was the only one.',
];

async function seedConversation(
  { app, clock }: SeedApp,
  account: ApiClient,
  partnerId: string,
  { startOffsetHours, messages }: Conversation,
): Promise<void> {
  clock.setPastOffset(startOffsetHours * HOUR_MS);
  const partner = await createApiClient(app, partnerId);
  await partner.put(`/v1/swipes/${account.userId}`, { kind: 'like' });
  const { matchId } = await account.put<{ matchId: string }>(`/v1/swipes/${partnerId}`, {
    kind: 'like',
  });

  for (const [index, [senderName, message]] of messages.entries()) {
    clock.setPastOffset(startOffsetHours * HOUR_MS - (index + 1) * MESSAGE_INTERVAL_MS);
    const sender = senderName === 'account' ? account : partner;
    await playOpenGames(sender, await readChat(sender, matchId));
    await answerDatePlans(sender, matchId, clock.getCurrentTime());
    await sendDemoMessage(sender, matchId, message, clock.getCurrentTime());
  }
}

async function seedReceivedLikes(
  { app, clock }: SeedApp,
  accountId: string,
  likerCards: MemberProfile[],
  promptIds: string[],
): Promise<void> {
  for (const [index, { id }] of likerCards.entries()) {
    clock.setPastOffset((index + 1) * HOUR_MS);
    const liker = await createApiClient(app, id);
    const text = LIKE_COMMENTS[index];
    await liker.put(`/v1/swipes/${accountId}`, {
      kind: index === 0 ? 'super_like' : 'like',
      comment: text && { subject: 'prompt', promptId: promptIds[index], text },
    });
  }
}

/** Matches the account with its first cards. Of its remaining first cards, every other likes it. */
export async function seedAccountHistory(
  seedApp: SeedApp,
  member: SeedMember,
  profiles: SeedMember[],
): Promise<void> {
  const account = await createApiClient(seedApp.app, member.id);
  const { cards } = await account.get<DiscoveryCards>('/v1/discovery/cards');
  const profileCards = cards.filter((card) => profiles.some(({ id }) => id === card.id));

  for (const conversation of CONVERSATIONS) {
    const partnerCard = profileCards.shift();
    if (!partnerCard) {
      throw new Error(`userId ${member.id} has fewer than ${CONVERSATIONS.length} cards`);
    }
    await seedConversation(seedApp, account, partnerCard.id, conversation);
  }
  await seedReceivedLikes(
    seedApp,
    member.id,
    profileCards.filter((_, index) => index % 2 === 0),
    member.prompts.map(({ promptId }) => promptId),
  );
}
