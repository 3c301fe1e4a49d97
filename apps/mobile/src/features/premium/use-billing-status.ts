import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';

type BillingResponse = ApiSchemas['BillingStatus'];
export type Subscription = NonNullable<BillingResponse['subscription']>;

export interface BillingStatus extends BillingResponse {
  /** Epoch milliseconds on this phone's clock. Undefined unless a boost was running. */
  boostEndTimeMs?: number;
}

export const BILLING_STATUS_QUERY_KEY = ['billing-status'];

function addBoostEndTime(response: BillingResponse, currentTime: Date): BillingStatus {
  const { remainingMs } = response.boost;
  return remainingMs > 0
    ? { ...response, boostEndTimeMs: currentTime.getTime() + remainingMs }
    : response;
}

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const api = useApi();
  const { device } = useServices();
  return useQuery({
    queryKey: BILLING_STATUS_QUERY_KEY,
    queryFn: async () =>
      addBoostEndTime(await readBody(api.GET('/v1/billing/status')), device.getCurrentTime()),
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}

/** Returns the function that caches the status in a mutation's response. */
export function useCacheBillingStatus(): (response: BillingResponse) => Promise<void> {
  const queryClient = useQueryClient();
  const { device } = useServices();
  return async (response) => {
    // A request in flight could overwrite the response with an older status.
    await queryClient.cancelQueries({ queryKey: BILLING_STATUS_QUERY_KEY });
    queryClient.setQueryData(
      BILLING_STATUS_QUERY_KEY,
      addBoostEndTime(response, device.getCurrentTime()),
    );
  };
}
