import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useRealtimeListener } from '../../realtime/realtime-provider.tsx';
import { useSession } from '../../session/session-context.ts';
import { useDiscardLaterPages } from '../../ui/use-discard-later-pages.ts';
import { discardDatePlanDraft } from '../dates/date-plan-draft.ts';
import { discardGameDrafts } from '../games/game-drafts.ts';
import { MATCHES_QUERY_KEY, removeListedMatch } from '../matches/use-matches.ts';
import { setUnreadCount } from '../matches/use-unread-count.ts';
import { ChatContext } from './chat-context.ts';
import { createChatClient } from './delivery/chat-client.ts';

// A request can fail while the socket stays open, and then no reconnection or poll repeats it.
const RETRY_INTERVAL_MS = 5000;

export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const { storage } = useSession();
  const { appVersion } = useServices().device;
  const [chatClient] = useState(() =>
    createChatClient({
      api,
      storage,
      appVersion,
      onMatchEnded(matchId) {
        removeListedMatch(queryClient, matchId);
        discardGameDrafts(storage, matchId);
        discardDatePlanDraft(storage, matchId);
      },
      onUnreadCount: (unreadCount) => setUnreadCount(queryClient, unreadCount),
    }),
  );

  useDiscardLaterPages(MATCHES_QUERY_KEY);
  useRealtimeListener(chatClient.handleEvent);
  useEffect(() => {
    const interval = setInterval(chatClient.retryPendingWork, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [chatClient]);

  return <ChatContext value={chatClient}>{children}</ChatContext>;
}
