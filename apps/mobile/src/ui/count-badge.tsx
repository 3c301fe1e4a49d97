import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { createStylesHook, RADII } from './theme.ts';

const MAX_DISPLAYED_COUNT = 99;
// A larger badge would cover its icon.
const MAX_BADGE_FONT_SCALE = 1.3;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  return count > 0 ? (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: 6,
    backgroundColor: colors.primary,
    borderRadius: RADII.pill,
  },
}));
