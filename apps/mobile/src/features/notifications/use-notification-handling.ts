import { pushDataSchema } from '@overlap/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../platform/services.ts';
import { useNotificationToast } from './use-notification-toast.ts';
import { useOpenNotification } from './use-open-notification.ts';
import { usePushRegistration } from './use-push-registration.ts';

/** Registers for push, opens the screen of a tapped push, and announces new notifications. */
export function useNotificationHandling(): void {
  const { push } = useServices();
  const openNotification = useOpenNotification();
  usePushRegistration();
  useNotificationToast();

  const handlePushTap = useEffectEvent((data: unknown) => {
    const { data: pushData } = pushDataSchema.safeParse(data);
    if (pushData) {
      openNotification(pushData);
    }
  });
  useEffect(() => push.subscribeToTaps((data) => handlePushTap(data)), [push]);
}
