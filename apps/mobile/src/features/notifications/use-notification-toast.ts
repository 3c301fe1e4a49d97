import { useEffect, useEffectEvent, useRef } from 'react';
import { useDiscardLaterPages } from '../../ui/use-discard-later-pages.ts';
import { useAnnounceNotification } from './use-announce-notification.ts';
import { NOTIFICATIONS_QUERY_KEY, useNotifications } from './use-notifications.ts';

/** Announces a notification that arrives after launch. This also keeps the stored list current. */
export function useNotificationToast(): void {
  useDiscardLaterPages(NOTIFICATIONS_QUERY_KEY);
  const { data, dataUpdatedAt } = useNotifications();
  // A list restored from storage lacks what arrived while the app was closed.
  const latestPage = dataUpdatedAt > 0 ? data?.pages[0] : undefined;
  const latestSeenTimeMs = useRef<number>(undefined);
  const announceNotification = useEffectEvent(useAnnounceNotification());

  useEffect(() => {
    if (!latestPage) {
      return;
    }
    const [notification] = latestPage.items;
    const timeMs = notification ? Date.parse(notification.createdAt) : 0;
    const previousTimeMs = latestSeenTimeMs.current ?? timeMs;
    // Comparing ids would announce an older notification when the latest one's match ends.
    if (notification && !notification.isRead && timeMs > previousTimeMs) {
      announceNotification(notification);
    }
    latestSeenTimeMs.current = Math.max(timeMs, previousTimeMs);
  }, [latestPage]);
}
