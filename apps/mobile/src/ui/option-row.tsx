import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Column, layoutStyles } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  /** Without it, the row is read-only. */
  onPress?: () => void;
  role?: 'radio' | 'checkbox';
  /** Replaces the tick. */
  accessory?: ReactNode;
}

/** A full-width choice: an answer, a time slot, a goal or a reason. */
export function OptionRow(props: OptionRowProps): ReactElement {
  const { label, description, isSelected, onPress, role = 'radio', accessory } = props;
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      role={role}
      aria-checked={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Column style={layoutStyles.fill}>
        <Text variant={description ? 'bodyStrong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      {accessory ?? (isSelected && <Icon icon={Check} size={20} color="primary" />)}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
