import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, MIN_TOUCH_SIZE, RADII } from '../../ui/theme.ts';

interface MessageBubbleProps extends Pick<PressableProps, 'onPress' | 'role'> {
  /** What a screen reader announces. */
  label: string;
  body: string;
  /** The prompt or photo that a like comment refers to. */
  quotedText?: string | null;
  isOwn: boolean;
  onShowOptions: () => void;
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { label, body, quotedText, isOwn, onShowOptions, ...pressableProps } = props;
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      accessibilityActions={[{ name: 'options', label: 'Message options' }]}
      onAccessibilityAction={onShowOptions}
      onLongPress={onShowOptions}
      style={({ pressed }) => [styles.bubble, isOwn && styles.own, pressed && styles.pressed]}
      {...pressableProps}
    >
      {quotedText ? (
        <Text variant="small" style={styles.quote}>
          {quotedText}
        </Text>
      ) : null}
      <Text color={isOwn ? 'onPrimary' : 'text'}>{body}</Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    gap: 8,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.8 },
  quote: { padding: 8, backgroundColor: colors.primaryContainer, borderRadius: 8 },
}));
