import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from '../features/account/routes.ts';
import type { ChatRoutes } from '../features/chat/routes.ts';
import type { DateRoutes } from '../features/dates/routes.ts';
import type { DiscoveryRoutes } from '../features/discovery/routes.ts';
import type { GameRoutes } from '../features/games/routes.ts';
import type { JournalRoutes } from '../features/journal/routes.ts';
import type { MatchRoutes } from '../features/matches/routes.ts';
import type { ModerationRoutes } from '../features/moderation/routes.ts';
import type { NotificationRoutes } from '../features/notifications/routes.ts';
import type { PremiumRoutes } from '../features/premium/routes.ts';
import type { PrivacyRoutes } from '../features/privacy/routes.ts';
import type { ProfileRoutes } from '../features/profile/routes.ts';
import type { SafetyRoutes } from '../features/safety/routes.ts';
import type { SettingsRoutes } from '../features/settings/routes.ts';
import type { TrustRoutes } from '../features/trust/routes.ts';

export type TabRoutes = {
  Discover: undefined;
  Matches: undefined;
  Dates: undefined;
  You: undefined;
  Moderation: undefined;
};

type EntryRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  Warning: undefined;
  Banned: undefined;
};

export type RootRoutes = EntryRoutes &
  AccountRoutes &
  ChatRoutes &
  DateRoutes &
  DiscoveryRoutes &
  GameRoutes &
  JournalRoutes &
  MatchRoutes &
  ModerationRoutes &
  NotificationRoutes &
  PremiumRoutes &
  PrivacyRoutes &
  ProfileRoutes &
  SafetyRoutes &
  SettingsRoutes &
  TrustRoutes;
