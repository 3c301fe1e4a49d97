import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../platform/services.ts';
import { SwitchRow } from '../../../ui/list-row.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useRequiredContext } from '../../../use-required-context.ts';
import { AppLockContext } from './app-lock-store.ts';

const DESCRIPTIONS = {
  ios: 'Asks for Face ID, Touch ID or your passcode, and hides your screen in the app switcher.',
  android: 'Asks for your screen lock, hides your screen in Recents and blocks screenshots.',
};

export function AppLockSwitch(): ReactElement {
  const { appLock, device } = useServices();
  const { isEnabled, setEnabled } = useStore(useRequiredContext(AppLockContext, 'AppLockContext'));
  const showToast = useShowToast();
  const updateSetting = useMutation({
    async mutationFn(newIsEnabled: boolean) {
      if (newIsEnabled && !(await appLock.isAvailable())) {
        showToast({ message: "Set a passcode in your phone's settings first, then try again." });
      } else {
        await setEnabled(newIsEnabled);
      }
    },
  });

  return (
    <SwitchRow
      label="App lock"
      description={DESCRIPTIONS[device.platform]}
      value={updateSetting.isPending ? updateSetting.variables : isEnabled}
      onValueChange={updateSetting.mutate}
    />
  );
}
