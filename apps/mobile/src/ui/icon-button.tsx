import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import type { ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  style,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style, isDisabled && styles.disabled]}
    >
      <Icon size={24} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
