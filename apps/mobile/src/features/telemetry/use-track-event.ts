import type { AnalyticsEvent } from '@overlap/domain';
import { useCallback } from 'react';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';
import { createTelemetryClient } from './telemetry-client.ts';

/** An event that cannot be sent is dropped. The server ignores a member's repeated event. */
export function useTrackEvent(): (event: AnalyticsEvent) => void {
  const { network } = useServices();
  const { token } = useSession();
  return useCallback(
    (event) => {
      createTelemetryClient(network, token)
        .POST('/v1/telemetry/events', { body: event })
        .catch(() => {});
    },
    [network, token],
  );
}
