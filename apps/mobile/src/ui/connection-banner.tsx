import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../api/api-context.ts';
import { Notice } from './notice.tsx';
import { SCREEN_PADDING } from './theme.ts';

export function ConnectionBanner(): ReactElement | null {
  const connectionStatus = useConnectionStatus();
  const queryClient = useQueryClient();
  if (connectionStatus === 'online') {
    return null;
  }
  const isOffline = connectionStatus === 'offline';
  const retryAction = { label: 'Retry', onPress: () => void queryClient.invalidateQueries() };
  return (
    <View aria-live="polite" style={styles.banner}>
      <Notice
        icon={WifiOff}
        color="primary"
        message={isOffline ? "You're offline." : "We can't reach the server."}
        action={isOffline ? undefined : retryAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
