import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import { buildJpegRequestOptions } from '../../../api/jpeg-request.ts';
import type { LocalPhoto } from '../../../platform/camera.ts';
import { useServices } from '../../../platform/services.ts';
import { UPLOAD_ERROR_MESSAGES } from '../error-messages.ts';
import { updateCachedPhotos } from './use-own-photos.ts';

export interface PhotoUpload extends LocalPhoto {
  idempotencyKey: string;
  state: 'queued' | 'uploading' | 'failed';
}

export interface PhotoUploader {
  /** The photos that the server has not accepted yet. */
  uploads: PhotoUpload[];
  startUploads: (photos: LocalPhoto[]) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (upload: PhotoUpload) => void;
}

export function usePhotoUploader(): PhotoUploader {
  const api = useApi();
  const queryClient = useQueryClient();
  const { random } = useServices();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);

  const setUploadState = ({ idempotencyKey }: PhotoUpload, state: PhotoUpload['state']): void =>
    setUploads((current) =>
      current.map((upload) =>
        upload.idempotencyKey === idempotencyKey ? { ...upload, state } : upload,
      ),
    );
  const removeUpload = ({ idempotencyKey }: PhotoUpload): void =>
    setUploads((current) => current.filter((upload) => upload.idempotencyKey !== idempotencyKey));

  const { mutate: enqueueUpload } = useMutation({
    // Parallel uploads would lose the chosen order, and could all time out on a slow connection.
    scope: { id: 'upload-photo' },
    mutationFn(upload: PhotoUpload) {
      setUploadState(upload, 'uploading');
      return readBody(
        api.POST('/v1/photos', {
          params: { header: { 'idempotency-key': upload.idempotencyKey } },
          ...buildJpegRequestOptions(upload.content),
        }),
      );
    },
    onSuccess(photo, upload) {
      updateCachedPhotos(queryClient, (photos) => [
        ...photos.filter((other) => other.id !== photo.id),
        photo,
      ]);
      removeUpload(upload);
    },
    onError: (_error, upload) => setUploadState(upload, 'failed'),
    meta: { errorMessages: UPLOAD_ERROR_MESSAGES },
  });

  return {
    uploads,
    removeUpload,
    startUploads(photos) {
      for (const photo of photos) {
        const idempotencyKey = random.createUuid();
        const upload: PhotoUpload = { ...photo, idempotencyKey, state: 'queued' };
        setUploads((current) => [...current, upload]);
        enqueueUpload(upload);
      }
    },
    retryUpload(upload) {
      setUploadState(upload, 'queued');
      enqueueUpload(upload);
    },
  };
}
