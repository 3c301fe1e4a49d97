import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { createCrashReporter } from './crash-reporter.ts';

/** `Screen` cannot be used: it needs providers that are inside the boundary. */
function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Sorry about that. Your messages and drafts are safe."
        action={{ label: 'Restart', onPress: onRestart }}
      />
    </SafeAreaView>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

/** Reports render errors and uncaught errors, and offers a restart after a render error. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [reporter] = useState(() => createCrashReporter(services));

  useEffect(() => {
    void reporter.startReporting();
    return services.subscribeToUncaughtErrors(reporter.reportError);
  }, [services, reporter]);

  function handleRenderError(error: unknown): void {
    reporter.reportError(error, false);
    // An error during start-up would leave the splash screen over the restart button.
    services.device.hideSplashScreen();
  }

  return <ErrorBoundary onError={handleRenderError}>{children}</ErrorBoundary>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
