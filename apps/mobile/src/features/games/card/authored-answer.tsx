import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Text } from '../../../ui/text.tsx';
import { createStylesHook, RADII } from '../../../ui/theme.ts';

interface AuthoredAnswerProps {
  author: 'viewer' | 'partner';
  partnerName: string;
  text: string;
  textStyle?: TextStyle;
}

export function AuthoredAnswer({
  author,
  partnerName,
  text,
  textStyle,
}: AuthoredAnswerProps): ReactElement {
  const styles = useStyles();
  const isViewer = author === 'viewer';
  const authorName = isViewer ? 'You' : partnerName;
  return (
    <Animated.View
      accessible
      aria-label={`${authorName}: ${text}`}
      entering={FadeInDown}
      style={[styles.answer, styles[author]]}
    >
      <Text variant="captionStrong" color={isViewer ? 'primary' : 'accent'}>
        {authorName}
      </Text>
      <Text style={textStyle}>{text}</Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  answer: { gap: 2, paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.field },
  viewer: { backgroundColor: colors.primaryContainer },
  partner: { backgroundColor: colors.accentContainer },
}));
