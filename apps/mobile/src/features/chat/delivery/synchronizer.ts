import { MAX_CHANGE_CURSOR_COUNT } from '@overlap/domain';
import { readBody, type ApiClient } from '../../../api/api-client.ts';
import type { ConversationCache } from './conversation-cache.ts';
import { applyChange, applyMessages, mergeMessages, type Message } from './conversation.ts';
import { isRetryableError } from './retryable-error.ts';

const HISTORY_PAGE_SIZE = 50;

interface SynchronizerOptions {
  api: ApiClient;
  cache: ConversationCache;
  onMatchEnded: (matchId: string) => void;
  onUnreadCount: (unreadCount: number) => void;
}

interface Synchronizer {
  /** Loads the changes of `matchIds`, and of every match whose last attempt failed. */
  synchronizeMatches: (matchIds: string[]) => Promise<void>;
  hasStaleMatches: () => boolean;
  loadOlderMessages: (matchId: string) => Promise<void>;
  /** An answer to "Did you meet?" takes no sequence number, which the partner could observe. */
  reloadMeetingPrompts: (matchId: string) => Promise<void>;
}

function hasOpenMeetingPrompt(message: Message | null): message is Message {
  return message?.kind === 'date' && message.datePlan.isMeetingPromptOpen;
}

export function createSynchronizer(options: SynchronizerOptions): Synchronizer {
  const { api, cache, onMatchEnded, onUnreadCount } = options;
  const staleMatchIds = new Set<string>();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let waitingSynchronization: Promise<void> | undefined;

  // Concurrent reads could finish out of order, and an older response would then overwrite a newer.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function loadChanges(matchIds: string[]): Promise<void> {
    const cursors = matchIds.map((matchId) => ({
      matchId,
      sequence: cache.findConversation(matchId)?.match.lastSequence ?? null,
    }));
    const response = await readBody(api.POST('/v1/matches/changes', { body: { cursors } }));
    for (const change of response.changes) {
      const conversation = cache.findConversation(change.match.id);
      // A delta has no conversation if its match ended while the response was in transit.
      if (conversation || change.type === 'snapshot') {
        cache.saveConversation(applyChange(conversation, change));
      }
    }
    response.endedMatchIds.forEach((matchId) => onMatchEnded(matchId));
    onUnreadCount(response.unreadCount);
  }

  async function loadStaleMatches(): Promise<void> {
    const matchIds = [...staleMatchIds];
    staleMatchIds.clear();
    waitingSynchronization = undefined;
    try {
      // Even without a match, one request refreshes the unread count.
      do {
        await loadChanges(matchIds.slice(0, MAX_CHANGE_CURSOR_COUNT));
        matchIds.splice(0, MAX_CHANGE_CURSOR_COUNT);
      } while (matchIds.length > 0);
    } catch (error) {
      if (isRetryableError(error)) {
        matchIds.forEach((matchId) => staleMatchIds.add(matchId));
      }
      throw error;
    }
  }

  function fetchHistory(
    matchId: string,
    query: { cursor: number | undefined; limit: number },
  ): Promise<{ items: Message[]; nextCursor: string | null }> {
    const params = { path: { matchId }, query };
    return readBody(api.GET('/v1/matches/{matchId}/messages', { params }));
  }

  async function loadOlderMessages(matchId: string): Promise<void> {
    const cursor = cache.findConversation(matchId)?.messages.at(-1)?.sequence;
    const page = await fetchHistory(matchId, { cursor, limit: HISTORY_PAGE_SIZE });
    cache.updateConversation(matchId, ({ match, messages }) => ({
      match,
      messages: mergeMessages(messages, page.items),
      hasOlderMessages: page.nextCursor !== null,
    }));
  }

  async function reloadMeetingPrompts(matchId: string): Promise<void> {
    const { match, messages = [] } = cache.findConversation(matchId) ?? {};
    const prompts = [match?.lastMessage ?? null, ...messages].filter(hasOpenMeetingPrompt);
    for (const sequence of new Set(prompts.map((prompt) => prompt.sequence))) {
      const { items } = await fetchHistory(matchId, { cursor: sequence + 1, limit: 1 });
      cache.updateConversation(matchId, (conversation) => applyMessages(conversation, items));
    }
  }

  return {
    synchronizeMatches(matchIds) {
      matchIds.forEach((matchId) => staleMatchIds.add(matchId));
      waitingSynchronization ??= enqueueOperation(loadStaleMatches);
      return waitingSynchronization;
    },
    hasStaleMatches: () => staleMatchIds.size > 0,
    loadOlderMessages: (matchId) => enqueueOperation(() => loadOlderMessages(matchId)),
    reloadMeetingPrompts: (matchId) => enqueueOperation(() => reloadMeetingPrompts(matchId)),
  };
}
