import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { buildJpegRequestOptions } from '../../api/jpeg-request.ts';
import type { LocalPhoto } from '../../platform/camera.ts';
import { useServices } from '../../platform/services.ts';
import { VERIFICATION_ERROR_MESSAGES } from './error-messages.ts';

const VERIFICATION_QUERY_KEY = ['verification'];

export function useVerificationStatus(): UseQueryResult<ApiSchemas['VerificationStatus']> {
  const api = useApi();
  return useQuery({
    queryKey: VERIFICATION_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/verifications/current')),
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}

/** Asks for the camera first, so that a denial spends none of the day's poses. */
export function useStartVerification(): UseMutationResult<
  ApiSchemas['PoseChallenge'] | 'camera_denied',
  Error,
  void
> {
  const api = useApi();
  const { camera } = useServices();
  return useMutation({
    mutationFn: async () =>
      (await camera.requestPermission())
        ? readBody(api.POST('/v1/verifications'))
        : 'camera_denied',
    meta: { errorMessages: VERIFICATION_ERROR_MESSAGES },
  });
}

export function useSubmitSelfie(
  verificationId: string,
): UseMutationResult<unknown, Error, LocalPhoto> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ content }) =>
      api.PUT('/v1/verifications/{verificationId}/selfie', {
        params: { path: { verificationId } },
        ...buildJpegRequestOptions(content),
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VERIFICATION_QUERY_KEY }),
    meta: { errorMessages: VERIFICATION_ERROR_MESSAGES },
  });
}
