import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useSession } from '../../session/session-context.ts';
import type { StorageKey } from '../../storage/account-storage.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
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
    <Card>
      <Text variant="bodyStrong">Know when a match writes</Text>
      <Text variant="small" color="textMuted">
        We can tell you about messages and changed plans. Names and messages stay off your lock
        screen.
      </Text>
      <Row style={layoutStyles.wrap}>
        <Button
          label="Notify me"
          variant="tonal"
          isCompact
          // Android leaves the permission undetermined after a first refusal.
          onPress={() => requestPermission.mutate(undefined, { onSuccess: dismissPrompt })}
        />
        <Button label="Not now" variant="text" isCompact onPress={dismissPrompt} />
      </Row>
    </Card>
  );
}
