import { MIN_PHOTO_COUNT } from '@overlap/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../api/api-context.ts';
import { useServices } from '../../../platform/services.ts';
import { useCurrentUser } from '../../../session/use-current-user.ts';
import { hasEnoughApprovedPhotos } from '../visibility-restriction.ts';
import { updateCachedPhotos, type OwnPhoto } from './use-own-photos.ts';

function describeDeletion(remainingPhotos: OwnPhoto[], isVerified: boolean): string {
  const consequence = hasEnoughApprovedPhotos(remainingPhotos)
    ? "This can't be undone."
    : `You'll be hidden from Discover until you have ${MIN_PHOTO_COUNT} approved photos.`;
  return isVerified
    ? `${consequence} If none of the photos we verified is left, you'll need to verify again.`
    : consequence;
}

/** Asks first, then deletes the one of `photos` with the given id. */
export function useDeletePhoto(photos: OwnPhoto[]): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const { isVerified } = useCurrentUser();
  return useMutation({
    async mutationFn(photoId) {
      const isRemaining = (photo: OwnPhoto): boolean => photo.id !== photoId;
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Delete this photo?',
        message: describeDeletion(photos.filter(isRemaining), isVerified),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/v1/photos/{photoId}', { params: { path: { photoId } } });
        updateCachedPhotos(queryClient, (cachedPhotos) => cachedPhotos.filter(isRemaining));
      }
    },
  });
}
