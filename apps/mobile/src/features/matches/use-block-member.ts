import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useChatClient } from '../chat/chat-context.ts';

interface BlockTarget {
  userId: string;
  name: string;
}

/** Asks first, and resolves to whether the member was blocked. */
export function useBlockMember(): UseMutationResult<boolean, Error, BlockTarget> {
  const api = useApi();
  const queryClient = useQueryClient();
  const chatClient = useChatClient();
  const showToast = useShowToast();
  const { dialogs } = useServices();
  return useMutation({
    async mutationFn({ userId, name }) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Block ${name}?`,
        message: `You won't see each other again, and any chat and planned dates end for you both. We don't tell ${name} that you blocked them.`,
        confirmLabel: 'Block',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      await api.POST('/v1/blocks', { body: { userId, name } });
      const conversations = Object.values(chatClient.conversationStore.getState().conversations);
      const conversation = conversations.find(({ match }) => match.partner.id === userId);
      if (conversation) {
        chatClient.removeMatch(conversation.match.id);
      }
      // The member can be in any list: cards, likes, matches, dates and notifications.
      void queryClient.invalidateQueries();
      showToast({ message: `You blocked ${name}.` });
      return true;
    },
  });
}
