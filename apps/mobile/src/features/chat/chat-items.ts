import { MINUTE_MS } from '@overlap/domain';
import { isSameDay } from '../../ui/format-time.ts';
import type { Conversation, Message } from './delivery/conversation.ts';
import type { OutboxEntry } from './delivery/outbox.ts';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageLayout {
  message: Message;
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** A group is one sender's consecutive texts. Only its last message displays a time. */
  isLastOfGroup: boolean;
  /** Set on the member's latest message, and on the latest one that the partner has read. */
  receipt: 'Sent' | 'Read' | undefined;
}

export type ChatItem =
  | { key: string; type: Message['kind']; layout: MessageLayout }
  | { key: string; type: 'unsent'; entry: OutboxEntry };

function isSameGroup(older: Message, newer: Message): boolean {
  return (
    older.senderId === newer.senderId &&
    older.kind === 'text' &&
    newer.kind === 'text' &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) <= MAX_GROUP_INTERVAL_MS &&
    isSameDay(older.createdAt, newer.createdAt)
  );
}

/** Lists the rows of a chat, newest first. An unsent message keeps its key once it is sent. */
export function buildChatItems(
  { match, messages }: Conversation,
  outboxEntries: OutboxEntry[],
): ChatItem[] {
  const ownMessages = messages.filter(({ senderId }) => senderId !== match.partner.id);
  const lastReadMessage = ownMessages.find(({ sequence }) => sequence <= match.partnerReadSequence);
  const getReceipt = (message: Message): MessageLayout['receipt'] => {
    if (message === lastReadMessage) {
      return 'Read';
    }
    return message === ownMessages[0] ? 'Sent' : undefined;
  };
  const messageItems = messages.map((message, index): ChatItem => {
    const [newer, older] = [messages[index - 1], messages[index + 1]];
    const isOwn = message.senderId !== match.partner.id;
    const layout = {
      message,
      isOwn,
      isFirstOfDay: !older || !isSameDay(older.createdAt, message.createdAt),
      isLastOfGroup: !newer || !isSameGroup(message, newer),
      receipt: getReceipt(message),
    };
    return { key: isOwn ? message.clientId : message.id, type: message.kind, layout };
  });

  // After a lost response, a message is in the history while its entry still awaits a retry.
  const sentClientIds = new Set(ownMessages.map(({ clientId }) => clientId));
  const unsentItems = outboxEntries
    .filter(({ clientId }) => !sentClientIds.has(clientId))
    .map((entry): ChatItem => ({ key: entry.clientId, type: 'unsent', entry }));
  return [...unsentItems.reverse(), ...messageItems];
}
