import { useRealtimeListener } from '../../realtime/realtime-provider.tsx';
import { useChatClient } from '../chat/chat-context.ts';
import { isLikeComment, type MatchSummary } from '../chat/delivery/conversation.ts';
import { useSynchronizeChat } from '../chat/use-synchronize-chat.ts';
import { useAnnounceNotification } from './use-announce-notification.ts';

/** Announces an incoming message, for which the server stores no notification. */
export function useMessageToast(): void {
  const { conversationStore } = useChatClient();
  const synchronizeChat = useSynchronizeChat();
  const announceNotification = useAnnounceNotification();

  async function announceNewMessage(matchId: string): Promise<void> {
    const findMatch = (): MatchSummary | undefined =>
      conversationStore.getState().conversations[matchId]?.match;
    const previousMessageId = findMatch()?.lastMessage?.id;
    await synchronizeChat(matchId);
    const match = findMatch();
    const message = match?.lastMessage;
    if (!message || message.id === previousMessageId || match.unreadCount === 0) {
      return;
    }
    // A proposal and a new match have notifications of their own.
    if (message.kind !== 'date' && !isLikeComment(message)) {
      announceNotification({
        type: 'new_message',
        matchId,
        partnerName: match.partner.name,
        slot: null,
      });
    }
  }

  useRealtimeListener((event) => {
    if (event.type === 'match_changed') {
      void announceNewMessage(event.matchId);
    }
  });
}
