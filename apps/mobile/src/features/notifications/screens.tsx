import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { NotificationSettingsScreen } from './notification-settings-screen.tsx';
import { NotificationsScreen } from './notifications-screen.tsx';

export function renderNotificationScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Notifications" component={NotificationsScreen} />
      <RootStack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: 'Notification settings' }}
      />
    </>
  );
}
