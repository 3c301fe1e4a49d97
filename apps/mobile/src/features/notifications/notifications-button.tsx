import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { CountBadge } from '../../ui/count-badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useUnreadNotificationCount } from './use-notifications.ts';

export function NotificationsButton(): ReactElement {
  const navigation = useRootNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Touchable
      label={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon icon={Bell} size={24} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: 0 },
});
