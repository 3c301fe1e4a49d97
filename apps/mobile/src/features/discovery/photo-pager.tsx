import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { PhotoImage, type RemotePhoto } from '../../ui/photo-image.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** A tap on either edge changes the photo. A tap between them calls `onPress`. */
export function PhotoPager({
  photos,
  onPress,
}: {
  photos: RemotePhoto[];
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photo = photos[selectedIndex] ?? photos[0];
  const moveSelection = (step: number): void =>
    setSelectedIndex((selectedIndex + step + photos.length) % photos.length);

  return (
    <Row gap={0} align="stretch" style={layoutStyles.fill}>
      {photo && <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />}
      <Touchable label="Previous photo" onPress={() => moveSelection(-1)} style={styles.edge} />
      <Pressable accessible={false} onPress={onPress} style={layoutStyles.fill} />
      <Touchable label="Next photo" onPress={() => moveSelection(1)} style={styles.edge} />
      <Row gap={4} style={styles.segments}>
        {photos.map(({ id }) => (
          <View key={id} style={[styles.segment, id !== photo?.id && styles.unselected]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  edge: { width: '28%' },
  segments: { position: 'absolute', top: 12, left: 16, right: 16, pointerEvents: 'none' },
  segment: { flex: 1, height: 4, backgroundColor: colors.onScrim, borderRadius: RADII.pill },
  unselected: { backgroundColor: colors.scrim, opacity: 0.35 },
}));
