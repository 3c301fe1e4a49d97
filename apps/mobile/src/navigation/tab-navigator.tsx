import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import { memo, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DatesScreen } from '../features/dates/dates-screen.tsx';
import { useDateListPrefetch } from '../features/dates/use-date-list.ts';
import { usePendingDateCount } from '../features/dates/use-pending-date-count.ts';
import { DiscoverScreen } from '../features/discovery/discover-screen.tsx';
import { MatchesScreen } from '../features/matches/matches-screen.tsx';
import { useUnreadCount } from '../features/matches/use-unread-count.ts';
import { ModerationScreen } from '../features/moderation/moderation-screen.tsx';
import { useOpenCaseCount } from '../features/moderation/use-open-case-count.ts';
import { useNotificationHandling } from '../features/notifications/use-notification-handling.ts';
import { usePurchaseRecovery } from '../features/premium/use-purchase-recovery.ts';
import { useTimeZoneSynchronization } from '../features/profile/use-time-zone-synchronization.ts';
import { YouScreen } from '../features/settings/you-screen.tsx';
import { useCurrentUser } from '../session/use-current-user.ts';
import { formatBadgeCount } from '../ui/count-badge.tsx';
import { useColors } from '../ui/theme.ts';
import type { TabRoutes } from './routes.ts';

const TAB_BAR_HEIGHT = 56;
const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  label: string,
  Glyph: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: badgeCount > 0 ? `${label}, ${badgeCount} new` : label,
    tabBarBadge: badgeCount > 0 ? formatBadgeCount(badgeCount) : undefined,
    tabBarIcon: ({ color }) => <Glyph color={color} size={24} />,
  };
}

interface BadgeCounts {
  unreadCount: number;
  pendingDateCount: number;
  openCaseCount: number;
}

const BadgedTabs = memo(function BadgedTabs({
  unreadCount,
  pendingDateCount,
  openCaseCount,
}: BadgeCounts): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { role } = useCurrentUser();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarBadgeStyle: { color: colors.onPrimary, fontSize: 11, fontWeight: '600' },
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: role === 'moderator' ? 10 : 12,
          marginHorizontal: -4,
          fontWeight: '500',
        },
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Discover"
        component={DiscoverScreen}
        options={buildTabOptions('Discover', Compass)}
      />
      <Tabs.Screen
        name="Matches"
        component={MatchesScreen}
        options={buildTabOptions('Matches', MessageCircle, unreadCount)}
      />
      <Tabs.Screen
        name="Dates"
        component={DatesScreen}
        options={buildTabOptions('Dates', CalendarHeart, pendingDateCount)}
      />
      <Tabs.Screen
        name="You"
        component={YouScreen}
        options={buildTabOptions('You', CircleUserRound)}
      />
      {role === 'moderator' && (
        <Tabs.Screen
          name="Moderation"
          component={ModerationScreen}
          options={buildTabOptions('Moderation', Shield, openCaseCount)}
        />
      )}
    </Tabs.Navigator>
  );
});

/** Under an open chat, each message would otherwise render the hidden tabs twice: unread, then read. */
function useDisplayedUnreadCount(): number {
  const unreadCount = useUnreadCount();
  const isFocused = useIsFocused();
  const [displayedCount, setDisplayedCount] = useState(unreadCount);
  if (isFocused && displayedCount !== unreadCount) {
    setDisplayedCount(unreadCount);
  }
  return displayedCount;
}

export function TabNavigator(): ReactElement {
  const unreadCount = useDisplayedUnreadCount();
  const pendingDateCount = usePendingDateCount();
  const openCaseCount = useOpenCaseCount();
  useDateListPrefetch();
  useNotificationHandling();
  usePurchaseRecovery();
  useTimeZoneSynchronization();

  return (
    <BadgedTabs
      unreadCount={unreadCount}
      pendingDateCount={pendingDateCount}
      openCaseCount={openCaseCount}
    />
  );
}
