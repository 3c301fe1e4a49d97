import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiClient, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useDiscardLaterPages } from '../../ui/use-discard-later-pages.ts';

export type DateSection = 'unanswered' | 'upcoming' | 'past';
export type DateListItem = ApiSchemas['DatePlanListItem'] & {
  section: DateSection;
  isFirstInSection: boolean;
};

interface PageQuery {
  section: DateSection;
  cursor?: string;
}

interface DateListPage {
  items: DateListItem[];
  nextQuery?: PageQuery;
}

const QUERY_KEY = ['dates', 'list'];
const FIRST_PAGE_QUERY: PageQuery = { section: 'unanswered' };
const NEXT_SECTIONS = { unanswered: 'upcoming', upcoming: 'past', past: undefined } as const;

/** Continues into the next section when one ends, so that an empty section hides no later one. */
async function loadPage(api: ApiClient, query: PageQuery): Promise<DateListPage> {
  const { section, cursor } = query;
  const page = await readBody(api.GET('/v1/date-plans', { params: { query } }));
  const items = page.items.map((item, index) => ({
    ...item,
    section,
    isFirstInSection: index === 0 && cursor === undefined,
  }));
  if (page.nextCursor) {
    return { items, nextQuery: { section, cursor: page.nextCursor } };
  }
  const nextSection = NEXT_SECTIONS[section];
  if (!nextSection) {
    return { items };
  }
  const nextPage = await loadPage(api, { section: nextSection });
  return { ...nextPage, items: [...items, ...nextPage.items] };
}

/** Every plan of the member as one list: unanswered, then upcoming, then past. */
export function useDateList(): UseInfiniteQueryResult<InfiniteData<DateListPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => loadPage(api, pageParam),
    initialPageParam: FIRST_PAGE_QUERY,
    getNextPageParam: (page) => page.nextQuery,
    // A mutual yes sends no notification, but its trust adjustment signals `account_changed`.
    meta: {
      isPersisted: true,
      invalidatedBy: ['notifications_changed', 'match_ended', 'account_changed'],
    },
  });
}

/** Keeps the stored list current for an offline start, since a tab mounts only at its first visit. */
export function useDateListPrefetch(): void {
  useDiscardLaterPages(QUERY_KEY);
  useDateList();
}
