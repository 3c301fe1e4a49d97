import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useSession } from '../../session/session-context.ts';
import type { StorageKey } from '../../storage/account-storage.ts';
import { Notice } from '../../ui/notice.tsx';
import { usePushPermission, useRequestPushPermission } from './use-push-permission.ts';

const IS_DISMISSED_KEY: StorageKey<boolean> = {
  area: 'setting',
  name: 'is-push-prompt-dismissed',
  schema: z.boolean(),
};

/** Explains push before the system asks for it. Renders nothing once answered or dismissed. */
export function PushPrompt(): ReactElement | null {
  const { storage } = useSession();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const [isDismissed, setIsDismissed] = useState(() => storage.readValue(IS_DISMISSED_KEY));
  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }

  const dismissPrompt = (): void => {
    storage.writeValue(IS_DISMISSED_KEY, true);
    setIsDismissed(true);
  };
  return (
    <Notice
      message="Know when a match writes"
      action={{
        label: 'Allow',
        // Android leaves the permission undetermined after a first refusal.
        onPress: () => requestPermission.mutate(undefined, { onSuccess: dismissPrompt }),
      }}
      onDismiss={dismissPrompt}
    />
  );
}
