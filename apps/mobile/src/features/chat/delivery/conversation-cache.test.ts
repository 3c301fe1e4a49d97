import { createMemoryStore } from '../../../../test/harness/fake-storage.ts';
import {
  buildConversation,
  buildMatch,
  buildMessage,
  MEMBER_ID,
} from '../../../../test/support/chat-factories.ts';
import { createAccountStorage } from '../../../storage/account-storage.ts';
import {
  createConversationCache,
  MAX_STORED_CONVERSATION_COUNT,
  MAX_STORED_MESSAGE_COUNT,
} from './conversation-cache.ts';
import type { Conversation } from './conversation.ts';

function createStorageWith(conversations: Conversation[]) {
  const storage = createAccountStorage(createMemoryStore(), MEMBER_ID);
  conversations.forEach(createConversationCache(storage, '1.0.0').saveConversation);
  return storage;
}

test('a long history is restored as its latest part, with older messages to load', () => {
  const messages = Array.from({ length: 500 }, (_, index) => buildMessage(500 - index));
  const conversation = buildConversation({ messages });

  const cache = createConversationCache(createStorageWith([conversation]), '1.0.0');

  expect(cache.findConversation(conversation.match.id)).toMatchObject({
    messages: messages.slice(0, MAX_STORED_MESSAGE_COUNT),
    hasOlderMessages: true,
  });
});

test('past the limit, a restart deletes the least recently active conversation', () => {
  const storage = createStorageWith(
    Array.from({ length: MAX_STORED_CONVERSATION_COUNT + 1 }, (_, index) =>
      buildConversation({
        match: buildMatch({ id: `match-${index}`, lastActivityAt: new Date(index).toISOString() }),
      }),
    ),
  );

  const cache = createConversationCache(storage, '1.0.0');

  expect(cache.findConversation('match-0')).toBeUndefined();
  expect(storage.listNames('cache')).toHaveLength(MAX_STORED_CONVERSATION_COUNT);
});

test('another app version deletes the stored conversations', () => {
  const storage = createStorageWith([buildConversation()]);

  createConversationCache(storage, '2.0.0');

  expect(storage.listNames('cache')).toEqual([]);
});
