import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage, StorageKey } from '../../../storage/account-storage.ts';
import { compareByLatestActivity, type Conversation } from './conversation.ts';

const NAME_PREFIX = 'conversation/';
export const MAX_STORED_CONVERSATION_COUNT = 50;
export const MAX_STORED_MESSAGE_COUNT = 100;

const storedConversationSchema = z.object({
  appVersion: z.string(),
  conversation: z.custom<Conversation>(),
});

export interface ConversationState {
  conversations: Record<string, Conversation>;
  /** The matches that have ended since the app started. */
  endedMatchIds: string[];
}

export interface ConversationCache {
  store: StoreApi<ConversationState>;
  findConversation: (matchId: string) => Conversation | undefined;
  saveConversation: (conversation: Conversation) => void;
  /** Does nothing if the conversation is not cached. */
  updateConversation: (matchId: string, update: (current: Conversation) => Conversation) => void;
  endConversation: (matchId: string) => void;
}

function getStorageKey(name: string): StorageKey<z.infer<typeof storedConversationSchema>> {
  return { area: 'cache', name, schema: storedConversationSchema };
}

/** Keeps the most recently active conversations. Those of another version may differ in shape. */
function restoreConversations(storage: AccountStorage, appVersion: string): Conversation[] {
  const keys = storage.listNames('cache', NAME_PREFIX).map(getStorageKey);
  const conversations = keys
    .map((key) => storage.readValue(key))
    .flatMap((stored) => (stored?.appVersion === appVersion ? [stored.conversation] : []))
    .sort((first, second) => compareByLatestActivity(first.match, second.match))
    .slice(0, MAX_STORED_CONVERSATION_COUNT);
  const keptNames = new Set(conversations.map(({ match }) => NAME_PREFIX + match.id));
  keys.filter(({ name }) => !keptNames.has(name)).forEach((key) => storage.removeValue(key));
  return conversations;
}

export function createConversationCache(
  storage: AccountStorage,
  appVersion: string,
): ConversationCache {
  const store = createStore<ConversationState>(() => ({
    conversations: Object.fromEntries(
      restoreConversations(storage, appVersion).map((restored) => [restored.match.id, restored]),
    ),
    endedMatchIds: [],
  }));

  const cache: ConversationCache = {
    store,
    findConversation: (matchId) => store.getState().conversations[matchId],
    saveConversation(conversation) {
      const { match, messages, hasOlderMessages } = conversation;
      storage.writeValue(getStorageKey(NAME_PREFIX + match.id), {
        appVersion,
        conversation: {
          match,
          messages: messages.slice(0, MAX_STORED_MESSAGE_COUNT),
          hasOlderMessages: hasOlderMessages || messages.length > MAX_STORED_MESSAGE_COUNT,
        },
      });
      store.setState(({ conversations, endedMatchIds }) => ({
        conversations: { ...conversations, [match.id]: conversation },
        // A reversed ban restores an ended match.
        endedMatchIds: endedMatchIds.filter((matchId) => matchId !== match.id),
      }));
    },
    updateConversation(matchId, update) {
      const conversation = cache.findConversation(matchId);
      if (conversation) {
        cache.saveConversation(update(conversation));
      }
    },
    endConversation(matchId) {
      storage.removeValue(getStorageKey(NAME_PREFIX + matchId));
      const { conversations, endedMatchIds } = store.getState();
      const { [matchId]: _endedConversation, ...otherConversations } = conversations;
      store.setState({
        conversations: otherConversations,
        endedMatchIds: [...new Set([...endedMatchIds, matchId])],
      });
    },
  };
  return cache;
}
