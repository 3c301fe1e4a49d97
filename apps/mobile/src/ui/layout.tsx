import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Lets text in a row wrap or truncate instead of overflowing. */
  shrink: { flexShrink: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});

export function Column({ gap, align, justify, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap, alignItems: align, justifyContent: justify }, style]} {...props} />;
}

export function Row({ gap = 8, align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
