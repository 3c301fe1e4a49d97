import { randomUUID } from 'node:crypto';
import type { GameSetup } from '@overlap/domain';
import type { ApiClient } from './api-client.ts';

const SLOT_HOUR = 18;

interface DateProposal {
  title: string;
  place: string;
  /** Each slot's distance from the day of the proposal. */
  dayOffsets: number[];
}

/** A text, the start of a game, or a date proposal. */
export type DemoMessage = string | GameSetup | DateProposal;

/** A demo profile sends these in order, one for each reply. */
export const REPLIES: DemoMessage[] = [
  'Hi! I was hoping you would write.',
  'How is your week going? Mine has been busy, in a good way.',
  {
    kind: 'two_truths',
    statements: ['I have run a marathon', 'I once won a pie contest', 'I can ride a unicycle'],
    lieIndex: 0,
  },
  'I like talking to you. What does a free Saturday look like for you?',
  'That sounds like my kind of day. Shall we continue this in person?',
  { title: 'Coffee and a walk', place: 'The café by the main library', dayOffsets: [2, 3, 5] },
  'Ha! You will have to tell me the whole story.',
  'Your turn to pick a game. I warn you, I am competitive.',
  { kind: 'would_you_rather', promptId: 'rather_2', optionIndex: 0 },
  'What is something you are looking forward to?',
];

/** Uses this computer's time zone, so that the developer's phone displays an evening. */
function buildSlot(currentTime: Date, dayOffset: number): string {
  const slot = new Date(currentTime);
  slot.setDate(slot.getDate() + dayOffset);
  slot.setHours(SLOT_HOUR, 0, 0, 0);
  return slot.toISOString();
}

export async function sendDemoMessage(
  sender: ApiClient,
  matchId: string,
  message: DemoMessage,
  currentTime: Date,
): Promise<void> {
  const clientId = randomUUID();
  if (typeof message === 'string') {
    await sender.post(`/v1/matches/${matchId}/messages`, { clientId, body: message });
  } else if ('kind' in message) {
    await sender.post(`/v1/matches/${matchId}/games`, { clientId, setup: message });
  } else {
    const { title, place, dayOffsets } = message;
    const slots = dayOffsets.map((dayOffset) => buildSlot(currentTime, dayOffset));
    await sender.post(`/v1/matches/${matchId}/date-plans`, { clientId, title, place, slots });
  }
}
