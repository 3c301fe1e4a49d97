import { DAY_MS, MINUTE_MS, SECOND_MS, SIGNED_URL_LIFETIME_MS, type Signal } from '@overlap/domain';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './api-error.ts';
import { getErrorMessage, type ErrorMessages } from './error-messages.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data readable offline and after a restart. */
      isPersisted?: boolean;
      /** Refetches on these signals, and whenever signals may have been missed. */
      invalidatedBy?: Signal['type'][];
    };
    mutationMeta: {
      errorMessages?: ErrorMessages;
      /** The errors that the screen displays itself. Any other failure becomes a toast. */
      handledErrors?: string[] | 'all';
    };
  }
}

/** The options of `useInfiniteQuery` for a list that is paginated by cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page): string | null =>
    page.nextCursor,
};

export function createQueryClient(showErrorMessage: (message: string) => void): QueryClient {
  return new QueryClient({
    // The API client retries, and fails at once when offline.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30 * SECOND_MS,
        gcTime: DAY_MS,
        refetchInterval: SIGNED_URL_LIFETIME_MS - 2 * MINUTE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, { meta: { handledErrors = [], errorMessages } = {} }) {
        if (handledErrors !== 'all' && !hasErrorCode(error, ...handledErrors)) {
          showErrorMessage(getErrorMessage(error, errorMessages));
        }
      },
    }),
  });
}
