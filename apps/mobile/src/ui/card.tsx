import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, RADII } from './theme.ts';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 8,
    padding: 16,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
}));
