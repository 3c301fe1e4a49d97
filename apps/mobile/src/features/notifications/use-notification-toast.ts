import { describeNotification } from '@overlap/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useShowToast } from '../../ui/toast.tsx';
import type { Notification } from './use-notifications.ts';
import { useOpenNotification } from './use-open-notification.ts';

/** Displays a toast for a notification that arrives after launch, unless its match is on screen. */
export function useNotificationToast(): void {
  const api = useApi();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const openNotification = useOpenNotification();
  const latestSeenTimeMs = useRef<number>(undefined);
  const { data: latestPage } = useQuery({
    queryKey: ['notifications', 'latest'],
    queryFn: () => readBody(api.GET('/v1/notifications', { params: { query: { limit: 1 } } })),
    meta: { invalidatedBy: ['notifications_changed'] },
  });

  const announceNotification = useEffectEvent((notification: Notification) => {
    const params = navigation.getState().routes.at(-1)?.params ?? {};
    const isMatchOnScreen = 'matchId' in params && params.matchId === notification.matchId;
    if (!notification.isRead && !isMatchOnScreen) {
      showToast({
        message: describeNotification(notification),
        onPress: () => openNotification(notification),
      });
    }
  });

  useEffect(() => {
    if (!latestPage) {
      return;
    }
    const [notification] = latestPage.items;
    const timeMs = notification ? Date.parse(notification.createdAt) : 0;
    const previousTimeMs = latestSeenTimeMs.current ?? timeMs;
    // Comparing ids would announce an older notification when the latest one's match ends.
    if (notification && timeMs > previousTimeMs) {
      announceNotification(notification);
    }
    latestSeenTimeMs.current = Math.max(timeMs, previousTimeMs);
  }, [latestPage]);
}
