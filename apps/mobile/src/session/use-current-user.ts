import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { readBody, type ApiSchemas } from '../api/api-client.ts';
import { useApi } from '../api/api-context.ts';
import { useRequiredContext } from '../use-required-context.ts';

export type CurrentUser = ApiSchemas['CurrentUser'];

export const CURRENT_USER_QUERY_KEY = ['current-user'];
export const CurrentUserContext = createContext<CurrentUser | undefined>(undefined);

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const api = useApi();
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/me')),
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}

/** For screens, which mount only after the account has loaded. */
export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
