import type { AdReportReason } from '@overlap/domain';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { useShowToast } from '../../ui/toast.tsx';

export type Ad = ApiSchemas['Ad'];

const NEXT_AD_QUERY_KEY = ['next-ad'];

export function useNextAd(): UseQueryResult<{ ad: Ad | null }> {
  const api = useApi();
  const { isPremium } = useCurrentUser();
  return useQuery({
    queryKey: NEXT_AD_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/ads/next')),
    enabled: !isPremium,
  });
}

/** Every call from one mounted component updates the same impression. */
export function useRecordImpression(adId: string): (body: { isTapped: boolean }) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { random } = useServices();
  const [idempotencyKey] = useState(() => random.createUuid());
  return useMutation({
    mutationFn: (body: { isTapped: boolean }) =>
      api.PUT('/v1/ads/{adId}/impressions/{idempotencyKey}', {
        params: { path: { adId, idempotencyKey } },
        body,
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NEXT_AD_QUERY_KEY }),
    meta: { handledErrors: 'all' },
  }).mutate;
}

export function useReportAd(
  adId: string,
  onReported: () => void,
): (reason: AdReportReason) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (reason: AdReportReason) =>
      api.PUT('/v1/ads/{adId}/report', { params: { path: { adId } }, body: { reason } }),
    onSuccess() {
      void queryClient.resetQueries({ queryKey: NEXT_AD_QUERY_KEY });
      showToast({ message: "Thanks for telling us. You won't see this ad again." });
      onReported();
    },
  }).mutate;
}
