import type { SwipeKind } from '@overlap/domain';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/icon.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';

const SWIPE_DISTANCE = 120;
// A release counts the distance that its velocity would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.12;
const DEGREES_PER_POINT = 0.04;
// In window widths and heights.
const EXIT_OFFSETS = { pass: [-1.5, 0], like: [1.5, 0], super_like: [0, -1] } as const;
// The default easing starts from rest, which would halt a thrown card.
const EXIT_TIMING = { easing: Easing.out(Easing.quad) };

interface SwipeableCardProps {
  /** While it is set, the card is off the screen in that swipe's direction. */
  exitKind: SwipeKind | undefined;
  isTopCard: boolean;
  /** Without it, the card cannot be dragged. */
  onSwipe: ((kind: SwipeKind) => void) | undefined;
  children: ReactNode;
}

export function SwipeableCard({
  exitKind,
  isTopCard,
  onSwipe,
  children,
}: SwipeableCardProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const targetX = exitKind ? EXIT_OFFSETS[exitKind][0] * width : 0;
  const targetY = exitKind ? EXIT_OFFSETS[exitKind][1] * height : 0;
  const offsetX = useSharedValue(targetX);
  const offsetY = useSharedValue(targetY);

  useEffect(() => {
    offsetX.set(withTiming(targetX, EXIT_TIMING));
    offsetY.set(withTiming(targetY, EXIT_TIMING));
  }, [offsetX, offsetY, targetX, targetY]);

  const panGesture = usePanGesture({
    testID: isTopCard ? 'top-card' : undefined,
    enabled: onSwipe !== undefined,
    activeOffsetX: [-12, 12],
    onUpdate: ({ translationX }) => {
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isSwipe = Math.abs(projectedX) > SWIPE_DISTANCE && projectedX * translationX > 0;
      if (onSwipe && isSwipe && !canceled) {
        const kind = projectedX > 0 ? 'like' : 'pass';
        // The card leaves without waiting for React, and returns unless `exitKind` is then set.
        const exitAnimation = withTiming(EXIT_OFFSETS[kind][0] * width, EXIT_TIMING);
        offsetX.set(withSequence(exitAnimation, withSpring(0)));
        scheduleOnRN(onSwipe, kind);
      } else {
        offsetX.set(withSpring(0, { velocity: velocityX }));
      }
    },
  });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const likeStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / SWIPE_DISTANCE, 0, 1),
  }));
  const passStyle = useAnimatedStyle(() => ({
    opacity: clamp(-offsetX.get() / SWIPE_DISTANCE, 0, 1),
  }));

  return (
    <View aria-hidden={!isTopCard} style={[StyleSheet.absoluteFill, !isTopCard && styles.inactive]}>
      <GestureDetector gesture={panGesture}>
        <Animated.View style={[styles.card, cardStyle]}>
          {children}
          <Animated.View style={[styles.indicator, styles.likeIndicator, likeStyle]}>
            <Icon icon={Heart} size={32} color="onPrimary" isFilled />
          </Animated.View>
          <Animated.View style={[styles.indicator, styles.passIndicator, passStyle]}>
            <Icon icon={X} size={32} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  indicator: {
    position: 'absolute',
    top: 32,
    padding: 16,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  likeIndicator: { left: 24, backgroundColor: colors.primary },
  passIndicator: { right: 24, backgroundColor: colors.surface },
}));
