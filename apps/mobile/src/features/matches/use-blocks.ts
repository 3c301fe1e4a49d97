import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import { useServices } from '../../platform/services.ts';

type Block = ApiSchemas['Block'];

export function getBlockedName(block: Block): string {
  return block.name || 'Unnamed member';
}

export function useBlocks(): UseInfiniteQueryResult<InfiniteData<{ items: Block[] }>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['matches', 'blocks'],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/blocks', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    staleTime: 0,
  });
}

export function useUnblockMember(): UseMutationResult<void, Error, Block> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  return useMutation({
    async mutationFn(block) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Unblock ${getBlockedName(block)}?`,
        message: "You may see each other in Discover again. An earlier match doesn't come back.",
        confirmLabel: 'Unblock',
      });
      if (isConfirmed) {
        await api.DELETE('/v1/blocks/{userId}', { params: { path: { userId: block.userId } } });
        await queryClient.invalidateQueries();
      }
    },
  });
}
