import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../api/api-context.ts';
import { OWN_PHOTOS_QUERY_KEY, type OwnPhoto } from './use-own-photos.ts';

export function useReorderPhotos(): UseMutationResult<unknown, Error, OwnPhoto[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = OWN_PHOTOS_QUERY_KEY;
  return useMutation({
    // Concurrent requests could arrive out of order.
    scope: { id: 'reorder-photos' },
    mutationFn: (photos: OwnPhoto[]) =>
      api.PUT('/v1/photos/order', { body: { photoIds: photos.map((photo) => photo.id) } }),
    async onMutate(photos) {
      await queryClient.cancelQueries({ queryKey });
      const previousPhotos = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, photos);
      return previousPhotos;
    },
    onError: (_error, _photos, previousPhotos) =>
      queryClient.setQueryData(queryKey, previousPhotos),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
