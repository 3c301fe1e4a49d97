import type {
  Conversation,
  MatchSummary,
  Message,
} from '../../src/features/chat/delivery/conversation.ts';

type TextMessage = Extract<Message, { kind: 'text' }>;

export const MEMBER_ID = 'member';
const PARTNER_ID = 'partner';
const MATCH_ID = 'match';
const TIME = '2027-01-08T12:00:00.000Z';

/** Builds a message from the partner. */
export function buildMessage(sequence: number, overrides: Partial<TextMessage> = {}): TextMessage {
  return {
    id: `message-${sequence}`,
    matchId: MATCH_ID,
    senderId: PARTNER_ID,
    clientId: `client-${sequence}`,
    sequence,
    createdAt: TIME,
    kind: 'text',
    body: `Message ${sequence}`,
    quotedText: null,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<MatchSummary> = {}): MatchSummary {
  return {
    id: MATCH_ID,
    partner: { id: PARTNER_ID, name: 'Ben', isVerified: false, photo: null },
    totalScore: 84,
    createdAt: TIME,
    lastActivityAt: TIME,
    lastMessage: null,
    unreadCount: 0,
    lastSequence: 0,
    partnerReadSequence: 0,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return { match: buildMatch(), messages: [], hasOlderMessages: false, ...overrides };
}
