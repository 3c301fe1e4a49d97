import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { AccessoryRow } from './accessory-row.tsx';
import { Card } from './card.tsx';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { SectionTitle, Text } from './text.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

function RowContent({
  label,
  description,
  icon,
  isDestructive,
  accessory,
}: RowContentProps): ReactElement {
  const color = isDestructive ? 'primary' : 'text';
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <AccessoryRow minTextWidth={96} accessory={accessory}>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </AccessoryRow>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Set for a row that expands in place instead of navigating. */
  isExpanded?: boolean;
}

export function ListRow({ onPress, isExpanded, ...content }: ListRowProps): ReactElement {
  const expansionIcon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      label={content.label}
      accessibilityHint={content.description}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        icon={isExpanded === undefined ? ChevronRight : expansionIcon}
        size={18}
        color="textMuted"
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <RowContent {...content} />
      <Switch
        accessibilityLabel={content.label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        trackColor={{ false: colors.textMuted, true: colors.accent }}
        thumbColor={colors.onScrim}
      />
    </Row>
  );
}

/** A card of `ListRow` and `SwitchRow` items. */
export function ListSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8}>
      {title ? <SectionTitle title={title} /> : null}
      <Card style={styles.section}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 8 },
  section: { gap: 0, paddingVertical: 4 },
});
