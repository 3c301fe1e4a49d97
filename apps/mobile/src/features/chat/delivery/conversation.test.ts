import {
  buildConversation,
  buildMatch,
  buildMessage,
} from '../../../../test/support/chat-factories.ts';
import { applyChange, type Conversation, type Message } from './conversation.ts';

function applyDelta(conversation: Conversation, messages: Message[]) {
  return applyChange(conversation, { type: 'delta', match: buildMatch(), messages });
}

function listSequences({ messages }: Conversation) {
  return messages.map(({ sequence }) => sequence);
}

test('a delta keeps the identity of the other messages', () => {
  const message = buildMessage(1);

  const { messages } = applyDelta(buildConversation({ messages: [message] }), [buildMessage(2)]);

  expect(messages[1]).toBe(message);
});

test('a delta fills the gap before an acknowledged message without repeating it', () => {
  const conversation = buildConversation({ messages: [buildMessage(3), buildMessage(1)] });

  const result = applyDelta(conversation, [buildMessage(3), buildMessage(2)]);

  expect(listSequences(result)).toEqual([3, 2, 1]);
});

test('a delta omits a changed message from before the loaded part', () => {
  const conversation = buildConversation({ messages: [buildMessage(90)], hasOlderMessages: true });

  expect(listSequences(applyDelta(conversation, [buildMessage(5)]))).toEqual([90]);
});

test('a snapshot replaces every message except those acknowledged after it', () => {
  const conversation = buildConversation({ messages: [buildMessage(91), buildMessage(1)] });

  const result = applyChange(conversation, {
    type: 'snapshot',
    match: buildMatch({ lastSequence: 90 }),
    messages: [buildMessage(90)],
    hasOlderMessages: true,
  });

  expect(listSequences(result)).toEqual([91, 90]);
});
