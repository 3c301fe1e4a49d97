import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { NotificationsButton } from '../notifications/notifications-button.tsx';
import { useHasStore } from '../premium/use-has-store.ts';
import { ProfileSummary } from '../profile/profile-summary.tsx';
import { VisibilityNotice } from '../profile/visibility-notice.tsx';

export function YouScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { isVerified, isPremium, trustScore } = useCurrentUser();
  const hasStore = useHasStore();
  const actions = (
    <>
      <NotificationsButton />
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <TabScreen title="You" actions={actions}>
      <ProfileSummary />
      <VisibilityNotice />
      <ListSection>
        <ListRow
          label="Edit profile"
          icon={UserRoundPen}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          label="Verification"
          description={isVerified ? "You're verified" : "Show that it's you"}
          icon={BadgeCheck}
          onPress={() => navigation.navigate('Verification')}
        />
        <ListRow
          label="Trust score"
          description={`${trustScore} out of 100`}
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Trust')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          label="Journal"
          description="Notes only you can read"
          icon={NotebookPen}
          onPress={() => navigation.navigate('Journal', {})}
        />
        <ListRow
          label="Privacy and safety"
          description="Incognito, app lock and devices"
          icon={LockKeyhole}
          onPress={() => navigation.navigate('Privacy')}
        />
        {(hasStore || isPremium) && (
          <ListRow
            label="Premium"
            description={isPremium ? 'Active' : 'See who liked you, and more'}
            icon={Sparkles}
            onPress={() => navigation.navigate('Premium')}
          />
        )}
      </ListSection>
    </TabScreen>
  );
}
