import { SECOND_MS } from '@overlap/domain';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { useBillingStatus } from './use-billing-status.ts';
import { useHasStore } from './use-has-store.ts';
import { useStartBoost } from './use-start-boost.ts';

function StartBoostButton(): ReactElement {
  const { mutate: startBoost, isPending } = useStartBoost();
  return <IconButton label="Boost" icon={Zap} isDisabled={isPending} onPress={startBoost} />;
}

/** A separate component, so that only a boost makes anything render every second. */
function BoostCountdown({ endTimeMs }: { endTimeMs: number }): ReactElement {
  const styles = useStyles();
  const secondCount = Math.floor((endTimeMs - useCurrentTime(SECOND_MS).getTime()) / SECOND_MS);
  if (secondCount < 0) {
    return <StartBoostButton />;
  }
  const minuteCount = Math.floor(secondCount / 60);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Boost is on, ${minuteCount} min left`}
      gap={4}
      style={styles.countdown}
    >
      <Icon icon={Zap} size={16} color="primary" isFilled />
      <Text variant="smallStrong" color="primary" style={styles.digits}>
        {`${minuteCount}:${String(secondCount % 60).padStart(2, '0')}`}
      </Text>
    </Row>
  );
}

export function BoostButton(): ReactNode {
  const { isPremium } = useCurrentUser();
  const hasStore = useHasStore();
  const endTimeMs = useBillingStatus().data?.boostEndTimeMs;
  if (endTimeMs) {
    return <BoostCountdown endTimeMs={endTimeMs} />;
  }
  return (isPremium || hasStore) && <StartBoostButton />;
}

const useStyles = createStylesHook((colors) => ({
  countdown: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
