import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoImage, type RemotePhoto } from '../../ui/photo-image.tsx';

const FULLY_PREFETCHED_CARD_COUNT = 3;

const HiddenPhoto = memo(function HiddenPhoto({ id, url }: RemotePhoto): ReactElement {
  return <PhotoImage photo={{ id, url }} cachePolicy="disk" priority="low" style={styles.hidden} />;
});

/** Caches upcoming photos. `Image.prefetch` takes no cache key, so they are rendered unseen. */
export function PhotoPrefetcher({ cards }: { cards: { photos: RemotePhoto[] }[] }): ReactElement {
  const photos = cards.flatMap((card, index) =>
    index < FULLY_PREFETCHED_CARD_COUNT ? card.photos : card.photos.slice(0, 1),
  );
  return (
    <View aria-hidden style={styles.hidden}>
      {photos.map((photo) => (
        <HiddenPhoto key={photo.id} {...photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
