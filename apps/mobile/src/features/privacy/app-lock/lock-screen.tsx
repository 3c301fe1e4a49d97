import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Modal, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useServices } from '../../../platform/services.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { createStylesHook } from '../../../ui/theme.ts';

interface LockScreenProps {
  onUnlock: () => void;
}

/** It does not name the app, since anyone who holds the phone can see it. */
export function LockScreen({ onUnlock }: LockScreenProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon={LockKeyhole}
        title="Locked"
        message="Use your face, fingerprint or passcode."
        action={{ label: 'Unlock', onPress: onUnlock }}
      />
    </View>
  );
}

/** The lock screen above every open screen, sheet and modal. */
export function LockOverlay({ onUnlock }: LockScreenProps): ReactElement {
  const { device } = useServices();
  // The keyboard would stay above the overlay, with suggestions from the typed text.
  useEffect(() => Keyboard.dismiss(), []);

  // iOS does not present a Modal from a view controller that already presents a sheet.
  return device.platform === 'ios' ? (
    <FullWindowOverlay>
      <LockScreen onUnlock={onUnlock} />
    </FullWindowOverlay>
  ) : (
    <Modal onRequestClose={() => BackHandler.exitApp()}>
      <LockScreen onUnlock={onUnlock} />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
