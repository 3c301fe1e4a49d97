import type { ReactElement } from 'react';
import { Notice } from './notice.tsx';
import { useOpenSystemSettings } from './use-open-system-settings.ts';

/** Explains a denied permission, and links to the system settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <Notice
      color="primary"
      message={message}
      action={{ label: 'Settings', onPress: openSystemSettings }}
    />
  );
}
