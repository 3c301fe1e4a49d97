import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useChatClient } from './chat-context.ts';
import type { Conversation } from './delivery/conversation.ts';

interface ConversationQuery {
  data: Conversation | undefined;
  hasEnded: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The chat client holds the data. The query only refreshes it and reports a failure. */
export function useConversation(matchId: string): ConversationQuery {
  const { conversationStore, refreshConversation } = useChatClient();
  const { error, refetch } = useQuery({
    queryKey: ['chat', matchId],
    queryFn: () => refreshConversation(matchId).then(() => null),
    gcTime: 0,
  });
  return {
    data: useStore(conversationStore, ({ conversations }) => conversations[matchId]),
    hasEnded: useStore(conversationStore, ({ endedMatchIds }) => endedMatchIds.includes(matchId)),
    error,
    refetch,
  };
}
