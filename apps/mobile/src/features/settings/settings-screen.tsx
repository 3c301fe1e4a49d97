import { CITY_DATA_CREDIT } from '@overlap/cities';
import { APP_NAME } from '@overlap/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { DiscoverySwitch } from '../profile/discovery-switch.tsx';
import { useOpenLegalPage } from './use-open-legal-page.ts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { device } = useServices();
  const colors = useColors();
  const openLegalPage = useOpenLegalPage();
  const signOut = useSignOut();
  return (
    <Screen>
      <ListSection title="Profile">
        <ListRow label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <DiscoverySwitch />
        <ListRow
          label="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListSection>
      <ListSection title="Safety">
        <ListRow label="Privacy and safety" onPress={() => navigation.navigate('Privacy')} />
        <ListRow label="Blocked people" onPress={() => navigation.navigate('BlockedMembers')} />
        <ListRow label="Former matches" onPress={() => navigation.navigate('FormerMatches')} />
      </ListSection>
      <ListSection title="Help">
        <ListRow label="Contact support" onPress={() => openLegalPage('support')} />
        <ListRow label="Terms" onPress={() => openLegalPage('terms')} />
        <ListRow label="Privacy Policy" onPress={() => openLegalPage('privacy')} />
        <ListRow label="Child safety standards" onPress={() => openLegalPage('child-safety')} />
      </ListSection>
      <ListSection title="Account">
        <ListRow label="Download my data" onPress={() => navigation.navigate('ExportData')} />
        <ListRow
          label="Sign out"
          accessory={signOut.isPending && <ActivityIndicator color={colors.textMuted} />}
          onPress={signOut.mutate}
        />
        <ListRow
          label="Delete my account and data"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      <Text variant="caption" color="textMuted" align="center">
        {`${APP_NAME} ${device.appVersion}\n${CITY_DATA_CREDIT}`}
      </Text>
    </Screen>
  );
}
