import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { RadarShape } from '../compatibility/radar-shape.tsx';
import { useOwnPhotos } from '../profile/photos/use-own-photos.ts';

const AVATAR_SIZE = 144;

export function MatchMomentScreen({ navigation, route }: ScreenProps<'MatchMoment'>): ReactElement {
  const { matchId, profile } = route.params;
  const { totalScore, axisScores } = profile.compatibility;
  const styles = useStyles();
  const ownPhoto = useOwnPhotos().data?.[0];
  const footer = (
    <>
      <Button label="Say hello" onPress={() => navigation.replace('Chat', { matchId })} />
      <Button variant="text" label="Keep browsing" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen header={null} footer={footer}>
      <View style={styles.content}>
        <Animated.View entering={ZoomIn} style={styles.artwork}>
          <Row gap={0}>
            <View style={[styles.ring, styles.ownRing]}>
              <Avatar photo={ownPhoto} size={AVATAR_SIZE} />
            </View>
            <View style={styles.ring}>
              <Avatar photo={profile.photos[0]} size={AVATAR_SIZE} />
            </View>
          </Row>
          <View style={styles.radar}>
            <RadarShape axisScores={axisScores} radius={32} />
          </View>
        </Animated.View>
        <Text variant="title" align="center">
          It's a match
        </Text>
        <Text color="textMuted" align="center">
          You and {profile.name} liked each other, and your answers overlap by {totalScore}%.
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  artwork: { alignItems: 'center', marginBottom: 12 },
  ring: { padding: 3, backgroundColor: colors.primary, borderRadius: RADII.pill },
  ownRing: { marginRight: -28, backgroundColor: colors.accent },
  radar: {
    marginTop: -32,
    padding: 8,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
}));
