import { useChatClient } from './chat-context.ts';
import { ignoreApiError } from './delivery/chat-client.ts';

/** Returns the function that loads a match's changes. A failed request does not reject it. */
export function useSynchronizeChat(): (matchId: string) => Promise<void> {
  const chatClient = useChatClient();
  return (matchId) => chatClient.refreshConversation(matchId).catch(ignoreApiError);
}
