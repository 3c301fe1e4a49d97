import type { ApiClient } from '../../../api/api-client.ts';
import { ApiError } from '../../../api/api-error.ts';
import type { RealtimeEvent } from '../../../realtime/signal-connection.ts';
import type { AccountStorage } from '../../../storage/account-storage.ts';
import { createConversationCache, type ConversationCache } from './conversation-cache.ts';
import { applyMessages, type MatchSummary } from './conversation.ts';
import { createOutboxSender } from './outbox-sender.ts';
import { createOutbox, type NewOutboxEntry, type Outbox } from './outbox.ts';
import { createSynchronizer } from './synchronizer.ts';

/** The name of a composer's draft is this prefix and the match id. */
export const DRAFT_NAME_PREFIX = 'chat-draft/';

interface ChatClientOptions {
  api: ApiClient;
  storage: AccountStorage;
  appVersion: string;
  onMatchEnded: (matchId: string) => void;
  onUnreadCount: (unreadCount: number) => void;
}

/** One session's chats. It has no timer and no React state: `ChatProvider` drives it. */
export interface ChatClient {
  conversationStore: ConversationCache['store'];
  outboxStore: Outbox['store'];
  sendMessage: (entry: NewOutboxEntry) => void;
  resendMessage: (clientId: string, options?: { isWarningConfirmed: true }) => void;
  deleteUnsentMessage: (clientId: string) => void;
  refreshConversation: (matchId: string) => Promise<void>;
  loadOlderMessages: (matchId: string) => Promise<void>;
  /** Brings the chats of freshly listed matches up to date, so that they open offline. */
  prefetchConversations: (matches: MatchSummary[]) => void;
  /** Deletes the history, unsent messages and draft of a match that has ended. */
  removeMatch: (matchId: string) => void;
  handleEvent: (event: RealtimeEvent) => void;
  retryPendingWork: () => void;
}

/** A failed synchronization is retried, and the connection banner already reports it. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

export function createChatClient(options: ChatClientOptions): ChatClient {
  const { api, storage, appVersion, onMatchEnded, onUnreadCount } = options;
  const cache = createConversationCache(storage, appVersion);
  const outbox = createOutbox(storage);
  const synchronizer = createSynchronizer({ api, cache, onMatchEnded: removeMatch, onUnreadCount });
  const drainOutbox = createOutboxSender({
    api,
    outbox,
    onSent: (message) =>
      cache.updateConversation(message.matchId, (current) => applyMessages(current, [message])),
    // The likely cause is that the match has ended, which the changes request confirms.
    onFailed: ({ matchId }) => startSynchronization([matchId]),
  });

  function startSynchronization(matchIds: string[]): void {
    synchronizer.synchronizeMatches(matchIds).catch(ignoreApiError);
  }

  function listLocalMatchIds(): string[] {
    const draftNames = storage.listNames('unsent', DRAFT_NAME_PREFIX);
    return [
      ...Object.keys(cache.store.getState().conversations),
      ...outbox.store.getState().entries.map(({ matchId }) => matchId),
      ...draftNames.map((name) => name.slice(DRAFT_NAME_PREFIX.length)),
    ];
  }

  function removeMatch(matchId: string): void {
    cache.endConversation(matchId);
    for (const entry of outbox.store.getState().entries) {
      if (entry.matchId === matchId) {
        outbox.removeEntry(entry.clientId);
      }
    }
    storage.removeValue({ area: 'unsent', name: DRAFT_NAME_PREFIX + matchId });
    onMatchEnded(matchId);
  }

  // A profile edit takes no sequence number, so the changes request would not report it.
  function updatePartner({ id, partner }: MatchSummary): void {
    const conversation = cache.findConversation(id);
    const { name, photo } = conversation?.match.partner ?? partner;
    if (conversation && (name !== partner.name || photo?.id !== partner.photo?.id)) {
      cache.saveConversation({ ...conversation, match: { ...conversation.match, partner } });
    }
  }

  return {
    conversationStore: cache.store,
    outboxStore: outbox.store,
    sendMessage(entry) {
      outbox.addEntry(entry);
      void drainOutbox();
    },
    resendMessage(clientId, resendOptions) {
      outbox.updateEntry(clientId, { ...resendOptions, state: 'queued' });
      void drainOutbox();
    },
    deleteUnsentMessage: outbox.removeEntry,
    async refreshConversation(matchId) {
      await synchronizer.synchronizeMatches([matchId]);
      await synchronizer.reloadMeetingPrompts(matchId);
    },
    loadOlderMessages: synchronizer.loadOlderMessages,
    prefetchConversations(matches) {
      matches.forEach(updatePartner);
      const staleMatches = matches.filter(
        ({ id, lastSequence }) => lastSequence !== cache.findConversation(id)?.match.lastSequence,
      );
      if (staleMatches.length > 0) {
        startSynchronization(staleMatches.map(({ id }) => id));
      }
    },
    removeMatch,
    handleEvent(event) {
      if (event.type === 'resynchronize') {
        startSynchronization(listLocalMatchIds());
        void drainOutbox();
      } else if (event.type === 'match_changed') {
        startSynchronization([event.matchId]);
      } else if (event.type === 'match_ended') {
        removeMatch(event.matchId);
        startSynchronization([event.matchId]);
      }
    },
    retryPendingWork() {
      if (synchronizer.hasStaleMatches()) {
        startSynchronization([]);
      }
      void drainOutbox();
    },
  };
}
