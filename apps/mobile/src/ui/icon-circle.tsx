import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { createStylesHook, RADII } from './theme.ts';

interface IconCircleProps {
  icon: LucideIcon;
  /** The diameter of the circle. */
  size: number;
}

export function IconCircle({ icon, size }: IconCircleProps): ReactElement {
  return (
    <View style={[useStyles().circle, { width: size, height: size }]}>
      <Icon icon={icon} size={size / 2} color="primary" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: RADII.pill,
  },
}));
