import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { AccessoryRow } from './accessory-row.tsx';
import { Button } from './button.tsx';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  color?: 'primary' | 'accent';
  action?: { label: string; onPress: () => void };
  /** Adds a close button, which replaces the icon. */
  onDismiss?: () => void;
}

export function Notice({
  message,
  icon = Info,
  color = 'accent',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={12} style={[styles.notice, styles[color]]}>
      {!onDismiss && <Icon icon={icon} size={20} color={color} />}
      <AccessoryRow
        minTextWidth={140}
        accessory={action && <Button variant="text" isCompact {...action} />}
      >
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </AccessoryRow>
      {onDismiss && (
        <IconButton
          label="Not now"
          icon={X}
          size={18}
          color="textMuted"
          onPress={onDismiss}
          style={styles.closeButton}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { paddingHorizontal: 12, borderRadius: RADII.field },
  primary: { backgroundColor: colors.primaryContainer },
  accent: { backgroundColor: colors.accentContainer },
  closeButton: { marginHorizontal: -12 },
  message: { paddingVertical: 12 },
}));
