import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Without a label, screen readers skip the icon. */
  label?: string;
}

// An icon is about nine components, and parses its SVG paths at each render.
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
  label,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <View accessible={Boolean(label)} aria-hidden={!label} aria-label={label} role="img">
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
});
