import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useConnectionStatus } from '../../api/api-context.ts';
import type { MatchSummary } from './delivery/conversation.ts';
import { useIsScreenVisible } from './use-is-screen-visible.ts';
import { useSynchronizeChat } from './use-synchronize-chat.ts';

/** Marks the chat as read while it is visible. */
export function useReadMarker({ id: matchId, unreadCount, lastSequence }: MatchSummary): void {
  const api = useApi();
  const synchronizeChat = useSynchronizeChat();
  const isVisible = useIsScreenVisible();
  const isOnline = useConnectionStatus() === 'online';
  const { mutate: sendReadMarker } = useMutation({
    mutationFn: (sequence: number) =>
      api.PUT('/v1/matches/{matchId}/read-marker', {
        params: { path: { matchId } },
        body: { sequence },
      }),
    onSuccess: () => synchronizeChat(matchId),
    meta: { handledErrors: 'all' },
  });

  useEffect(() => {
    if (isVisible && isOnline && unreadCount > 0) {
      sendReadMarker(lastSequence);
    }
  }, [sendReadMarker, isVisible, isOnline, unreadCount, lastSequence]);
}
