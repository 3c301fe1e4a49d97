import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRequiredContext } from '../../use-required-context.ts';
import type { ChatClient } from './delivery/chat-client.ts';
import type { OutboxEntry } from './delivery/outbox.ts';

export const ChatContext = createContext<ChatClient | undefined>(undefined);

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext, 'ChatContext');
}

/** The unsent messages of the match, oldest first. */
export function useOutboxEntries(matchId: string): OutboxEntry[] {
  return useStore(
    useChatClient().outboxStore,
    useShallow(({ entries }) => entries.filter((entry) => entry.matchId === matchId)),
  );
}
