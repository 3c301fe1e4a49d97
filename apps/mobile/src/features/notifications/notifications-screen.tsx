import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { NotificationRow } from './notification-row.tsx';
import { PushPrompt } from './push-prompt.tsx';
import {
  useMarkNotificationsRead,
  useNotifications,
  type Notification,
} from './use-notifications.ts';
import { useOpenNotification } from './use-open-notification.ts';

/** The ids that were unread at any time during this visit, which itself marks them as read. */
function useNewIds(notifications: Notification[]): string[] {
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = notifications
    .filter(({ id, isRead }) => !isRead && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }
  return newIds;
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const query = useNotifications();
  const markNotificationsRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const currentTime = useCurrentTime();
  const isFocused = useIsFocused();
  const latestNotifications = query.data?.pages[0]?.items ?? [];
  const newestId = latestNotifications[0]?.id;
  const newIds = useNewIds(latestNotifications);

  useEffect(() => {
    if (isFocused && newestId) {
      markNotificationsRead(newestId);
    }
  }, [isFocused, newestId, markNotificationsRead]);

  const getPressHandler = (notification: Notification): (() => void) | undefined => {
    switch (notification.type) {
      case 'photo_rejected':
        return () => navigation.navigate('EditProfile');
      case 'report_reviewed':
      case 'account_updated':
        return undefined;
      default:
        return () => openNotification(notification);
    }
  };

  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={query}
        getItemKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
            currentTime={currentTime}
            onPress={getPressHandler(notification)}
          />
        )}
        header={<PushPrompt />}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            message="New matches, date plans and updates about your account will appear here."
          />
        }
      />
    </Screen>
  );
}
