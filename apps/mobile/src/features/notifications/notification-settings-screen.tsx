import type { NotificationPreferences } from '@overlap/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useAppConfig } from '../../api/use-app-config.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListSection, SwitchRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PermissionNotice } from '../../ui/permission-notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import {
  useNotificationPreferences,
  useUpdateNotificationPreferences,
} from './use-notification-preferences.ts';
import { usePushPermission, useRequestPushPermission } from './use-push-permission.ts';

function PushPermissionNotice(): ReactElement | null {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const message = 'Allow notifications to know when a match writes.';
  if (permission === 'undetermined') {
    const action = { label: 'Allow', onPress: requestPermission.mutate };
    return <Notice color="primary" message={message} action={action} />;
  }
  return permission === 'denied' ? <PermissionNotice message={message} /> : null;
}

interface PreferenceSwitchProps {
  preferences: NotificationPreferences;
  name: keyof NotificationPreferences;
  label: string;
  description?: string;
}

function PreferenceSwitch({ preferences, name, ...props }: PreferenceSwitchProps): ReactElement {
  const { mutate, isPending, variables } = useUpdateNotificationPreferences();
  const pendingValue = isPending ? variables[name] : undefined;
  return (
    <SwitchRow
      value={pendingValue ?? preferences[name]}
      onValueChange={(value) => mutate({ [name]: value })}
      {...props}
    />
  );
}

function PushSettings(): ReactElement {
  return (
    <QueryContent query={useNotificationPreferences()}>
      {(preferences) => (
        <>
          <PushPermissionNotice />
          <ListSection title="Notify me about">
            <PreferenceSwitch
              preferences={preferences}
              name="isMatchPushEnabled"
              label="New matches"
            />
            <PreferenceSwitch
              preferences={preferences}
              name="isMessagePushEnabled"
              label="Messages and games"
            />
            <PreferenceSwitch
              preferences={preferences}
              name="isDatePushEnabled"
              label="Date plans"
              description="Even with this off, we tell you if a date is cancelled."
            />
            <PreferenceSwitch
              preferences={preferences}
              name="isAccountPushEnabled"
              label="My account"
              description="Photos, verification and reports."
            />
          </ListSection>
          <ListSection title="On your lock screen">
            <PreferenceSwitch
              preferences={preferences}
              name="isPreviewEnabled"
              label="Show previews"
              description="Adds names and message text, which anyone who sees your phone could read."
            />
          </ListSection>
        </>
      )}
    </QueryContent>
  );
}

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const { device } = useServices();
  return (
    <Screen>
      <QueryContent query={useAppConfig()}>
        {({ pushPlatforms }) =>
          pushPlatforms.includes(device.platform) ? (
            <PushSettings />
          ) : (
            <EmptyState
              icon={Bell}
              title="Updates stay in the app"
              message="Nothing is sent to your lock screen. Badges show what's new when you open the app."
              action={{
                label: "See what's new",
                onPress: () => navigation.navigate('Notifications'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
