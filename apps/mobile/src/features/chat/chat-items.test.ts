import {
  buildConversation,
  buildMatch,
  buildMessage,
  MEMBER_ID,
} from '../../../test/support/chat-factories.ts';
import { buildChatItems } from './chat-items.ts';
import type { Conversation } from './delivery/conversation.ts';

function listLayouts(overrides: Partial<Conversation>) {
  return buildChatItems(buildConversation(overrides), []).flatMap((item) =>
    item.type === 'unsent' ? [] : item.layout,
  );
}

/** `localTimes` are newest first. */
function buildMessagesAt(...localTimes: string[]) {
  return localTimes.map((time, index) =>
    buildMessage(localTimes.length - index, { createdAt: new Date(time).toISOString() }),
  );
}

test('a day starts at local midnight', () => {
  const messages = buildMessagesAt('2027-01-09T00:01', '2027-01-08T23:59', '2027-01-08T00:01');

  expect(listLayouts({ messages }).map((layout) => layout.isFirstOfDay)).toEqual([
    true,
    false,
    true,
  ]);
});

test('an interval of more than five minutes ends a group', () => {
  const messages = buildMessagesAt('2027-01-08T12:11', '2027-01-08T12:05', '2027-01-08T12:00');

  expect(listLayouts({ messages }).map((layout) => layout.isLastOfGroup)).toEqual([
    true,
    true,
    false,
  ]);
});

test('the latest message and the latest read message have receipts', () => {
  const messages = [4, 3, 2, 1].map((sequence) => buildMessage(sequence, { senderId: MEMBER_ID }));

  const layouts = listLayouts({ messages, match: buildMatch({ partnerReadSequence: 2 }) });

  expect(layouts.map(({ receipt }) => receipt)).toEqual(['Sent', undefined, 'Read', undefined]);
});

test('a message whose response was lost is listed once', () => {
  const message = buildMessage(1, { senderId: MEMBER_ID });

  const items = buildChatItems(buildConversation({ messages: [message] }), [
    { ...message, index: 1, state: 'queued' },
  ]);

  expect(items.map(({ type }) => type)).toEqual(['text']);
});
