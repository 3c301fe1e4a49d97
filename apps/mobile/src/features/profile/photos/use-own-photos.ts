import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';

export type OwnPhoto = ApiSchemas['OwnPhoto'];

export const OWN_PHOTOS_QUERY_KEY = ['own-photos'];

export function useOwnPhotos(): UseQueryResult<OwnPhoto[]> {
  const api = useApi();
  return useQuery({
    queryKey: OWN_PHOTOS_QUERY_KEY,
    queryFn: async () => (await readBody(api.GET('/v1/photos'))).photos,
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}

/** Applies a change that the server has accepted, and restarts any request that predates it. */
export function updateCachedPhotos(
  queryClient: QueryClient,
  updatePhotos: (photos: OwnPhoto[]) => OwnPhoto[],
): void {
  queryClient.setQueryData<OwnPhoto[]>(OWN_PHOTOS_QUERY_KEY, (photos = []) => updatePhotos(photos));
  void queryClient.invalidateQueries({ queryKey: OWN_PHOTOS_QUERY_KEY });
}
