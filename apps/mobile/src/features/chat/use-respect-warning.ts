import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../platform/services.ts';
import { buildRespectWarning } from '../screening/use-screened-request.ts';
import { useChatClient, useOutboxEntries } from './chat-context.ts';
import type { OutboxEntry } from './delivery/outbox.ts';
import { useIsScreenVisible } from './use-is-screen-visible.ts';

/** Displays the warning for each flagged message of the match, once the chat is visible. */
export function useRespectWarning(matchId: string, onEdit: (body: string) => void): void {
  const { dialogs } = useServices();
  const chatClient = useChatClient();
  const isVisible = useIsScreenVisible();
  const flaggedEntry = useOutboxEntries(matchId).find(({ state }) => state === 'flagged');
  // The alert stays open in the background, so returning to the app must not open a second one.
  const displayedEntry = useRef<OutboxEntry>(undefined);

  const applyDecision = useEffectEvent((entry: OutboxEntry, isConfirmed: boolean) => {
    if (isConfirmed) {
      chatClient.resendMessage(entry.clientId, { isWarningConfirmed: true });
    } else if (chatClient.outboxStore.getState().entries.includes(entry)) {
      onEdit(entry.body);
      chatClient.deleteUnsentMessage(entry.clientId);
    }
  });

  useEffect(() => {
    if (isVisible && flaggedEntry && flaggedEntry !== displayedEntry.current) {
      displayedEntry.current = flaggedEntry;
      void dialogs
        .requestConfirmation(buildRespectWarning(flaggedEntry.hasImmediatePenalty === true))
        .then((isConfirmed) => applyDecision(flaggedEntry, isConfirmed));
    }
  }, [dialogs, isVisible, flaggedEntry]);
}
