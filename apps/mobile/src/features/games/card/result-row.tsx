import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layoutStyles, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { createStylesHook, RADII } from '../../../ui/theme.ts';

interface ResultRowProps {
  text: string;
  /** What the option turned out to be, or who chose it. */
  tag?: string;
  isHighlighted: boolean;
}

/** Unlike a read-only `OptionRow`, it includes its tag in what a screen reader announces. */
export function ResultRow({ text, tag, isHighlighted }: ResultRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      accessible
      aria-label={tag ? `${text}: ${tag}` : text}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <Text style={layoutStyles.fill}>{text}</Text>
      {tag ? (
        <Animated.View key={tag} entering={FadeIn} style={styles.tag}>
          <Text variant="smallStrong" align="right" color={isHighlighted ? 'primary' : 'textMuted'}>
            {tag}
          </Text>
        </Animated.View>
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { padding: 12, borderColor: colors.border, borderRadius: RADII.field, borderWidth: 1 },
  highlighted: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  tag: { maxWidth: '40%' },
}));
