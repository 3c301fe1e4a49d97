import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  color?: 'primary' | 'accent';
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  icon = Info,
  color = 'accent',
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={12} style={[styles.notice, styles[color]]}>
      <Icon icon={icon} size={20} color={color} />
      <Row gap={0} justify="flex-end" style={[layoutStyles.fill, layoutStyles.wrap]}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="text" isCompact {...action} />}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { paddingHorizontal: 12, borderRadius: RADII.field },
  primary: { backgroundColor: colors.primaryContainer },
  accent: { backgroundColor: colors.accentContainer },
  // Below this width, as with large text, the action moves to its own line.
  message: { flexBasis: 150, flexGrow: 1, paddingVertical: 12 },
}));
