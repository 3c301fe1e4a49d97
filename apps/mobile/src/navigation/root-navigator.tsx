import { ONBOARDING_CHAPTER_COUNT } from '@overlap/domain';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { renderAccountScreens } from '../features/account/screens.tsx';
import { renderChatScreens } from '../features/chat/screens.tsx';
import { renderDateScreens } from '../features/dates/screens.tsx';
import { renderDiscoveryScreens } from '../features/discovery/screens.tsx';
import { renderGameScreens } from '../features/games/screens.tsx';
import { renderJournalScreens } from '../features/journal/screens.tsx';
import { renderMatchScreens } from '../features/matches/screens.tsx';
import { renderModerationScreens } from '../features/moderation/screens.tsx';
import { renderNotificationScreens } from '../features/notifications/screens.tsx';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen.tsx';
import { renderPremiumScreens } from '../features/premium/screens.tsx';
import { renderPrivacyScreens } from '../features/privacy/screens.tsx';
import { renderProfileScreens } from '../features/profile/screens.tsx';
import { BannedScreen } from '../features/safety/banned-screen.tsx';
import { renderSafetyScreens } from '../features/safety/screens.tsx';
import { WarningScreen } from '../features/safety/warning-screen.tsx';
import { renderSettingsScreens } from '../features/settings/screens.tsx';
import { renderTrustScreens } from '../features/trust/screens.tsx';
import { useServices } from '../platform/services.ts';
import {
  CurrentUserContext,
  useCurrentUserQuery,
  type CurrentUser,
} from '../session/use-current-user.ts';
import { QueryContent } from '../ui/query-content.tsx';
import { buildLinkingOptions } from './linking.ts';
import { RootStack } from './root-stack.ts';
import {
  HEADERLESS_OPTIONS,
  renderScreenLayout,
  STACK_OPTIONS,
  useNavigationTheme,
} from './stack-options.tsx';
import { TabNavigator } from './tab-navigator.tsx';

function renderMemberScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} options={HEADERLESS_OPTIONS} />
      {renderChatScreens()}
      {renderDateScreens()}
      {renderDiscoveryScreens()}
      {renderGameScreens()}
      {renderJournalScreens()}
      {renderMatchScreens()}
      {renderModerationScreens()}
      {renderNotificationScreens()}
      {renderPremiumScreens()}
      {renderProfileScreens()}
      {renderSafetyScreens()}
      {renderSettingsScreens()}
      {renderTrustScreens()}
    </>
  );
}

/** A route that is not rendered cannot be reached, by a link or by a push. */
function renderPermittedScreens({ status, onboardingStep }: CurrentUser): ReactElement {
  if (status === 'banned') {
    return <RootStack.Screen name="Banned" component={BannedScreen} options={HEADERLESS_OPTIONS} />;
  }
  if (status === 'warned') {
    return (
      <RootStack.Screen name="Warning" component={WarningScreen} options={HEADERLESS_OPTIONS} />
    );
  }
  return (
    <>
      {onboardingStep < ONBOARDING_CHAPTER_COUNT ? (
        <RootStack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={HEADERLESS_OPTIONS}
        />
      ) : (
        renderMemberScreens()
      )}
      {renderPrivacyScreens()}
    </>
  );
}

export function RootNavigator(): ReactElement {
  const { deepLinks } = useServices();
  const linking = useMemo(() => deepLinks && buildLinkingOptions(deepLinks), [deepLinks]);
  const theme = useNavigationTheme();
  return (
    <QueryContent query={useCurrentUserQuery()}>
      {(currentUser) => (
        <CurrentUserContext value={currentUser}>
          <NavigationContainer theme={theme} linking={linking}>
            <RootStack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
              {renderPermittedScreens(currentUser)}
              {renderAccountScreens()}
            </RootStack.Navigator>
          </NavigationContainer>
        </CurrentUserContext>
      )}
    </QueryContent>
  );
}
