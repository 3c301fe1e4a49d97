import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps } from './button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStylesHook, RADII, useColors } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the space of absent content, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} color="primary" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  iconCircle: { padding: 20, backgroundColor: colors.primaryContainer, borderRadius: RADII.pill },
  action: { marginTop: 8 },
}));
