import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Call it once at start-up for a persisted list, with a constant `queryKey`. Otherwise, every page
 * that was ever loaded would be stored and refetched forever.
 */
export function useDiscardLaterPages(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: 0 },
    );
  }, [queryClient, queryKey]);
}
