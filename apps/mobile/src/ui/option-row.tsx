import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { Column, layoutStyles } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';
import { Touchable } from './touchable.tsx';

const INDICATOR_SIZE = 20;
const INDICATORS = {
  radio: { selected: Check, unselected: undefined },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  /** Without it, the row is read-only. */
  onPress?: () => void;
  role?: 'radio' | 'checkbox';
}

/** A full-width choice: an answer, a time slot, a goal or a reason. */
export function OptionRow(props: OptionRowProps): ReactElement {
  const { label, description, isSelected, onPress, role = 'radio' } = props;
  const styles = useStyles();
  const indicator = INDICATORS[role][isSelected ? 'selected' : 'unselected'];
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
      {/* The width is fixed, so that a selection does not wrap the label differently. */}
      <View style={styles.indicator}>
        {indicator && (
          <Icon
            icon={indicator}
            size={INDICATOR_SIZE}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        )}
      </View>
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
  indicator: { width: INDICATOR_SIZE },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
