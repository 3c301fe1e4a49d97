import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './icon.tsx';
import { layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  color?: 'primary' | 'accent' | 'text';
}

/** A read-only tag. */
export function Chip({ label, icon, color = 'primary' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={4} style={[styles.chip, styles[color]]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="smallStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

interface SelectableChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Replaces the tick of a selected chip. */
  selectedIcon?: LucideIcon;
}

export function SelectableChip(props: SelectableChipProps): ReactElement {
  const { label, isSelected, onPress, role = 'checkbox', selectedIcon = Check } = props;
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.selectable, isSelected && styles.selected]}
    >
      <Text
        variant="smallStrong"
        color={isSelected ? 'primary' : 'text'}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
      {isSelected && <Icon icon={selectedIcon} size={16} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  accent: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  text: { borderColor: colors.border },
  selectable: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
