import { Image, type ImageProps } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { createStylesHook } from './theme.ts';

export interface RemotePhoto {
  id: string;
  url: string;
}

type PhotoImageProps = Omit<ImageProps, 'source'> & { photo: RemotePhoto };

/** Caches by photo id, because a photo's signed URL changes in every response. */
export function PhotoImage({ photo, style, ...props }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={{ uri: photo.url, cacheKey: photo.id }}
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      contentFit="cover"
      style={[useStyles().placeholder, style]}
      {...props}
    />
  );
}

export function Avatar({
  photo,
  size = 56,
}: {
  photo?: RemotePhoto | null;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return photo ? (
    <PhotoImage photo={photo} style={circle} />
  ) : (
    <View style={[styles.placeholder, styles.centered, circle]}>
      <Icon icon={UserRound} size={size / 2} color="primary" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: { backgroundColor: colors.primaryContainer },
  centered: { alignItems: 'center', justifyContent: 'center' },
}));
