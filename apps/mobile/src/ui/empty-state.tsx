import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button.tsx';
import { IconCircle } from './icon-circle.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the space of absent content, and says what to do next. It scrolls if large text overflows. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <IconCircle icon={icon} size={72} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  action: { marginTop: 8 },
});
