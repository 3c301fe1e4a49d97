import { useEffect, useRef, useState } from 'react';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useRealtimeListener } from '../../realtime/realtime-provider.tsx';
import { ignoreApiError } from './delivery/chat-client.ts';

const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 2 * TYPING_SIGNAL_INTERVAL_MS;

/** Returns the throttled function that tells the partner that the member is typing. */
export function useSignalTyping(matchId: string): () => void {
  const api = useApi();
  const { device } = useServices();
  const lastSignalTimeMs = useRef(0);
  return () => {
    const currentTimeMs = device.getCurrentTime().getTime();
    if (currentTimeMs - lastSignalTimeMs.current >= TYPING_SIGNAL_INTERVAL_MS) {
      lastSignalTimeMs.current = currentTimeMs;
      const params = { path: { matchId } };
      api.POST('/v1/matches/{matchId}/typing', { params }).catch(ignoreApiError);
    }
  };
}

export function useIsPartnerTyping(matchId: string): boolean {
  const [signalCount, setSignalCount] = useState(0);
  useRealtimeListener((event) => {
    if ('matchId' in event && event.matchId === matchId) {
      setSignalCount((count) => (event.type === 'typing' ? count + 1 : 0));
    }
  });
  useEffect(() => {
    const timeout = setTimeout(() => setSignalCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [signalCount]);
  return signalCount > 0;
}
