import type { ApiSchemas } from '../../../api/api-client.ts';

export type Message = ApiSchemas['Message'];
export type MatchSummary = ApiSchemas['MatchSummary'];

export interface Conversation {
  /** Its `lastSequence` is the cursor of the next changes request. */
  match: MatchSummary;
  /** The latest part of the history, newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
}

/** Adds or replaces messages. The others keep their identity, so their rows do not render again. */
export function mergeMessages(messages: Message[], newMessages: Message[]): Message[] {
  const newIds = new Set(newMessages.map(({ id }) => id));
  return [...newMessages, ...messages.filter(({ id }) => !newIds.has(id))].sort(
    (first, second) => second.sequence - first.sequence,
  );
}

export function applyMessages(conversation: Conversation, newMessages: Message[]): Conversation {
  const { match, messages, hasOlderMessages } = conversation;
  // A changed card from before the loaded part would leave a gap that pagination skips.
  const minSequence = hasOlderMessages ? (messages.at(-1)?.sequence ?? 0) : 0;
  const loadedMessages = newMessages.filter(({ sequence }) => sequence >= minSequence);
  const lastMessage = newMessages.find(({ id }) => id === match.lastMessage?.id);
  return {
    match: lastMessage ? { ...match, lastMessage } : match,
    messages: loadedMessages.length > 0 ? mergeMessages(messages, loadedMessages) : messages,
    hasOlderMessages,
  };
}

export function applyChange(
  conversation: Conversation | undefined,
  change: ApiSchemas['MatchChange'],
): Conversation {
  const { match, messages: newMessages } = change;
  const { messages = [], hasOlderMessages = false } = conversation ?? {};
  if (change.type === 'delta') {
    return applyMessages({ match, messages, hasOlderMessages }, newMessages);
  }
  // A message can be acknowledged while an older snapshot is still in transit.
  const laterMessages = messages.filter(({ sequence }) => sequence > match.lastSequence);
  return {
    match,
    messages: mergeMessages(laterMessages, newMessages),
    hasOlderMessages: change.hasOlderMessages,
  };
}

export function compareByLatestActivity(first: MatchSummary, second: MatchSummary): number {
  return Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt);
}

export function isLikeComment(message: Message): boolean {
  return message.kind === 'text' && message.quotedText !== null;
}
