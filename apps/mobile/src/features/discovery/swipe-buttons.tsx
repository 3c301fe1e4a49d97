import type { SwipeKind } from '@overlap/domain';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';

interface SwipeButtonProps {
  isDisabled: boolean;
  onSwipe: (kind: SwipeKind) => void;
}

function SuperLikeButton({ isDisabled, onSwipe }: SwipeButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      label="Super Like"
      icon={Star}
      color="accent"
      isDisabled={isDisabled}
      onPress={() => onSwipe('super_like')}
      style={styles.circle}
    />
  );
}

export function CardSwipeButtons({
  isDisabled,
  onSwipe,
  canUndo,
  onUndo,
}: SwipeButtonProps & { canUndo: boolean; onUndo: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={16} justify="center">
      <IconButton
        label="Undo last pass"
        icon={Undo2}
        size={20}
        isDisabled={!canUndo}
        onPress={onUndo}
        style={styles.circle}
      />
      <IconButton
        label="Pass"
        icon={X}
        size={28}
        isDisabled={isDisabled}
        onPress={() => onSwipe('pass')}
        style={[styles.circle, styles.large]}
      />
      <IconButton
        label="Like"
        icon={Heart}
        size={28}
        color="onPrimary"
        isDisabled={isDisabled}
        onPress={() => onSwipe('like')}
        style={[styles.circle, styles.large, styles.filled]}
      />
      <SuperLikeButton isDisabled={isDisabled} onSwipe={onSwipe} />
    </Row>
  );
}

export function ProfileSwipeButtons({
  isDisabled,
  onSwipe,
  name,
}: SwipeButtonProps & { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <IconButton
        label="Pass"
        icon={X}
        isDisabled={isDisabled}
        onPress={() => onSwipe('pass')}
        style={styles.circle}
      />
      <Button
        label={`Like ${name}`}
        isDisabled={isDisabled}
        onPress={() => onSwipe('like')}
        style={layoutStyles.fill}
      />
      <SuperLikeButton isDisabled={isDisabled} onSwipe={onSwipe} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 50,
    height: 50,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  large: { width: 62, height: 62 },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
