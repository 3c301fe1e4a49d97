import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { PhotoImage, type RemotePhoto } from '../../ui/photo-image.tsx';
import { RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** Displays the photo uncropped, enlarges it on a press, and keeps it out of the disk cache. */
export function EvidencePhoto({
  photo,
  label,
}: {
  photo: RemotePhoto;
  label: string;
}): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const image = (
    <PhotoImage photo={photo} contentFit="contain" cachePolicy="memory" style={styles.image} />
  );
  return (
    <>
      <Touchable
        label={label}
        accessibilityHint="Enlarges the photo"
        onPress={() => setIsEnlarged(true)}
      >
        {image}
      </Touchable>
      {isEnlarged && (
        <BottomSheet title={label} onClose={() => setIsEnlarged(false)}>
          {image}
        </BottomSheet>
      )}
    </>
  );
}

export function ProfilePhotoRow({
  photos,
  photoWidth,
}: {
  photos: RemotePhoto[];
  photoWidth: number;
}): ReactElement {
  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: photoWidth }}>
          <EvidencePhoto photo={photo} label={`Profile photo ${index + 1} of ${photos.length}`} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 5, borderRadius: RADII.field },
  row: { gap: 8 },
});
