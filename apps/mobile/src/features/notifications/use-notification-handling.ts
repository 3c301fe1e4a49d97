import { pushDataSchema } from '@overlap/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../platform/services.ts';
import { useMessageToast } from './use-message-toast.ts';
import { useNotificationToast } from './use-notification-toast.ts';
import { useOpenNotification } from './use-open-notification.ts';
import { usePushRegistration } from './use-push-registration.ts';

/** Registers for push, opens the screen of a tapped push, and announces notifications and messages. */
export function useNotificationHandling(): void {
  const { push } = useServices();
  const openNotification = useOpenNotification();
  usePushRegistration();
  useNotificationToast();
  useMessageToast();

  const handlePushTap = useEffectEvent((data: unknown) => {
    const { data: pushData } = pushDataSchema.safeParse(data);
    if (pushData) {
      openNotification(pushData);
    }
  });
  useEffect(() => push.subscribeToTaps((data) => handlePushTap(data)), [push]);
}
