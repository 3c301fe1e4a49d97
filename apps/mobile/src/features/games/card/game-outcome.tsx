import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../../ui/icon.tsx';
import { layoutStyles, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';

// The outcome appears after the answers that it describes.
const OUTCOME_DELAY_MS = 250;
const ICON_ANIMATION = ZoomIn.springify().delay(OUTCOME_DELAY_MS);
const MESSAGE_ANIMATION = FadeInDown.delay(OUTCOME_DELAY_MS);

interface GameOutcomeProps {
  message: string;
  isSuccess: boolean;
}

export function GameOutcome({ message, isSuccess }: GameOutcomeProps): ReactElement {
  return (
    <Row aria-live="polite">
      {isSuccess && (
        <Animated.View entering={ICON_ANIMATION}>
          <Icon icon={PartyPopper} size={20} color="accent" />
        </Animated.View>
      )}
      <Animated.View entering={MESSAGE_ANIMATION} style={layoutStyles.fill}>
        <Text variant="bodyStrong" color={isSuccess ? 'accent' : 'text'}>
          {message}
        </Text>
      </Animated.View>
    </Row>
  );
}
