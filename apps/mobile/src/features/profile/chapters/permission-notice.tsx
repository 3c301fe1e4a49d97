import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Notice } from '../../../ui/notice.tsx';

/** Explains a denied permission, and links to the system settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { device } = useServices();
  const openSettings = useMutation({ mutationFn: () => device.openSystemSettings() });
  return (
    <Notice
      color="primary"
      message={message}
      action={{ label: 'Settings', onPress: openSettings.mutate }}
    />
  );
}
