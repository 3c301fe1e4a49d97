import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { PhotoImage } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useShowPaywall } from '../premium/use-show-paywall.ts';
import { useReceivedLikes } from './use-received-likes.ts';

// Generic artwork: a blurred photo could identify a liker.
const TILE_GRADIENTS = [
  { id: 'liked-tile-1', innerColor: '#8FA6E0', outerColor: '#E8A99A' },
  { id: 'liked-tile-2', innerColor: '#D08B5B', outerColor: '#CFE3DC' },
  { id: 'liked-tile-3', innerColor: '#B98A6E', outerColor: '#E0D4EE' },
  { id: 'liked-tile-4', innerColor: '#E279C7', outerColor: '#F6E2B3' },
];

function BlurredTile({
  id,
  innerColor,
  outerColor,
}: (typeof TILE_GRADIENTS)[number]): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="42%" r="65%">
          <Stop offset={0} stopColor={innerColor} />
          <Stop offset={1} stopColor={outerColor} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

export function LikedYouRow(): ReactElement | null {
  const navigation = useRootNavigation();
  const showPaywall = useShowPaywall();
  const query = useReceivedLikes();
  useRefetchOnFocus(query);
  const likes = query.data?.pages[0];
  if (!likes || likes.likeCount === 0) {
    return null;
  }

  const title = `${likes.likeCount} ${likes.likeCount === 1 ? 'person' : 'people'} liked you`;
  const openList = async (): Promise<void> => {
    if (!likes.isLocked || (await showPaywall({ reason: 'liked_you' }))) {
      navigation.navigate('LikedYou');
    }
  };
  return (
    <Touchable label={`${title}. See who`} onPress={() => void openList()}>
      <Card>
        <Row justify="space-between">
          <Text variant="bodyStrong" style={layoutStyles.shrink}>
            {title}
          </Text>
          <Text variant="bodyStrong" color="primary">
            See who
          </Text>
        </Row>
        <Row>
          {TILE_GRADIENTS.map((gradient, index) => {
            const photo = likes.items[index]?.profile.photos[0];
            return (
              <View key={gradient.id} style={styles.tile}>
                {photo && <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />}
                {!photo && index < likes.likeCount && <BlurredTile {...gradient} />}
              </View>
            );
          })}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 4 / 5, overflow: 'hidden', borderRadius: RADII.field },
});
