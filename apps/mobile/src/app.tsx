import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ApiProvider } from './api/api-provider.tsx';
import { SignInNavigator } from './features/auth/sign-in-navigator.tsx';
import { ChatProvider } from './features/chat/chat-provider.tsx';
import { AppLockGate } from './features/privacy/app-lock-gate.tsx';
import { CrashBoundary } from './features/telemetry/crash-boundary.tsx';
import { RootNavigator } from './navigation/root-navigator.tsx';
import { ServicesContext, useServices, type Services } from './platform/services.ts';
import { RealtimeProvider } from './realtime/realtime-provider.tsx';
import { SessionContext } from './session/session-context.ts';
import { loadSessionStore, type SessionStore } from './session/session-store.ts';
import { MenuProvider } from './ui/menu.tsx';
import { HEADING_FONT_FAMILY } from './ui/theme.ts';
import { ToastProvider } from './ui/toast.tsx';

function SessionRouter({ sessionStore }: { sessionStore: SessionStore }): ReactElement {
  const { session, startSession } = useStore(sessionStore);
  if (!session) {
    return (
      <ApiProvider>
        <SignInNavigator onSignIn={startSession} />
      </ApiProvider>
    );
  }
  return (
    <SessionContext key={session.token} value={session}>
      <ApiProvider session={session}>
        <RealtimeProvider>
          <ChatProvider>
            <AppLockGate>
              <MenuProvider>
                <RootNavigator />
              </MenuProvider>
            </AppLockGate>
          </ChatProvider>
        </RealtimeProvider>
      </ApiProvider>
    </SessionContext>
  );
}

/** Keeps the splash screen until the font and the stored session have loaded. */
function Startup(): ReactElement | null {
  const services = useServices();
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Fraunces_600SemiBold });
  const [result, setResult] = useState<PromiseSettledResult<SessionStore>>();
  const isSettled = result !== undefined && (isFontLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([loadSessionStore(services)]).then(([settled]) => setResult(settled));
  }, [services]);
  useEffect(() => {
    if (isSettled) {
      services.device.hideSplashScreen();
    }
  }, [services, isSettled]);

  if (result?.status === 'rejected') {
    throw result.reason;
  }
  return isSettled ? <SessionRouter sessionStore={result.value} /> : null;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar />
            <CrashBoundary>
              <ToastProvider>
                <Startup />
              </ToastProvider>
            </CrashBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
