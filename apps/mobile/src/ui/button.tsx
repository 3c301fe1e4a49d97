import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outlined: 'text',
  tonal: 'primary',
  text: 'primary',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** For a button inside a card or a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: ViewProps['style'];
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'filled',
    icon,
    isCompact,
    isDisabled,
    isLoading,
    style,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        !isCompact && styles.large,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={color} />
      )}
      <Text variant="bodyStrong" color={color} align="center" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 52, paddingHorizontal: 24 },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  tonal: { backgroundColor: colors.primaryContainer },
  text: { paddingHorizontal: 8 },
  disabled: { opacity: 0.45 },
}));
