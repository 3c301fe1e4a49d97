import { describeNotification } from '@overlap/domain';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useOpenNotification } from './use-open-notification.ts';

type Announcement = Pick<ApiSchemas['Notification'], 'type' | 'matchId' | 'partnerName' | 'slot'>;

/** Returns the function that displays a notification as a toast, unless its match is on screen. */
export function useAnnounceNotification(): (announcement: Announcement) => void {
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const openNotification = useOpenNotification();
  return (announcement) => {
    const params = navigation.getState().routes.at(-1)?.params ?? {};
    const isMatchOnScreen = 'matchId' in params && params.matchId === announcement.matchId;
    if (!isMatchOnScreen) {
      showToast({
        message: describeNotification(announcement),
        onPress: () => openNotification(announcement),
      });
    }
  };
}
