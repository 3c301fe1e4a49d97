import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { HEADING_FONT_FAMILY, MAX_FONT_SCALE, useColors, type ColorName } from './theme.ts';

const VARIANT_STYLES = StyleSheet.create({
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 30, lineHeight: 37 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[VARIANT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="smallStrong" color="textMuted" role="heading">
      {title}
    </Text>
  );
}
