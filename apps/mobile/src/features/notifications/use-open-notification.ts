import type { NotificationType } from '@overlap/domain';
import { useRootNavigation } from '../../navigation/root-stack.ts';

interface NotificationTarget {
  type: NotificationType;
  matchId?: string | null;
}

/** Returns the function that opens the screen of a push, a toast or a list row. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useRootNavigation();
  return ({ type, matchId }) => {
    switch (type) {
      case 'new_match':
      case 'new_message':
        if (matchId) {
          // Without `pop`, a chat below a sheet would move above it, which the native stack cannot display.
          navigation.navigate('Chat', { matchId }, { pop: true });
        }
        break;
      // In the chat, the plan's card can be far above the latest message.
      case 'date_proposed':
      case 'date_confirmed':
      case 'date_updated':
      case 'date_cancelled':
      case 'did_you_meet':
        navigation.navigate('Tabs', { screen: 'Dates' }, { pop: true });
        break;
      case 'verification_approved':
      case 'verification_rejected':
        navigation.navigate('Verification');
        break;
      // Only the list displays the moderator's reason.
      case 'photo_rejected':
      case 'report_reviewed':
      case 'account_updated':
        navigation.navigate('Notifications');
    }
  };
}
