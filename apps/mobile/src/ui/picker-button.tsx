import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface PickerButtonProps {
  label: string;
  placeholder: string;
  valueText?: string;
  icon: LucideIcon;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const { label, placeholder, valueText, icon, isInvalid, onPress } = props;
  const styles = useStyles();
  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      label={label}
      aria-valuetext={valueText}
      onPress={openPicker}
      style={[styles.button, isInvalid && styles.invalid]}
    >
      <Text color={valueText ? 'text' : 'textMuted'} style={layoutStyles.fill}>
        {valueText ?? placeholder}
      </Text>
      <Icon icon={icon} size={20} color="primary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  invalid: { borderColor: colors.primary },
}));
