import { PERSONAL_VALUE_LABELS, type PersonalValue } from '@overlap/domain';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import type { Menu } from '../../../platform/dialogs.ts';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { layoutStyles } from '../../../ui/layout.tsx';
import { useShowMenu } from '../../../ui/menu.tsx';
import { Text } from '../../../ui/text.tsx';
import { MIN_TOUCH_SIZE } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

interface ValueRowProps {
  value: PersonalValue;
  rank: number;
  isTopValue: boolean;
  moveActions: Menu['items'];
  onToggleTopValue: () => void;
}

export function ValueRow(props: ValueRowProps): ReactElement {
  const { value, rank, isTopValue, moveActions, onToggleTopValue } = props;
  const showMenu = useShowMenu();
  const valueLabel = PERSONAL_VALUE_LABELS[value];
  return (
    <Card style={styles.row}>
      <Touchable
        label={`${valueLabel}, ranked ${rank}`}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => showMenu({ title: valueLabel, items: moveActions })}
        style={styles.name}
      >
        <Text variant="small" color="textMuted" style={styles.rank}>
          {rank}
        </Text>
        <Text variant="bodyStrong" style={layoutStyles.shrink}>
          {valueLabel}
        </Text>
      </Touchable>
      <Touchable
        label={`Star ${valueLabel}`}
        role="checkbox"
        aria-checked={isTopValue}
        onPress={onToggleTopValue}
        style={styles.control}
      >
        <Icon icon={Star} color={isTopValue ? 'primary' : 'textMuted'} isFilled={isTopValue} />
      </Touchable>
      <Sortable.Handle style={styles.control}>
        <Icon icon={GripVertical} color="textMuted" />
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, minHeight: 50, padding: 0 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16 },
  rank: { fontVariant: ['tabular-nums'] },
  control: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
