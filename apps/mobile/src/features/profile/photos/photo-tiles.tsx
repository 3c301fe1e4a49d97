import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../../ui/icon.tsx';
import { layoutStyles, Row } from '../../../ui/layout.tsx';
import { PhotoImage } from '../../../ui/photo-image.tsx';
import { Text } from '../../../ui/text.tsx';
import { createStylesHook, RADII, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import type { OwnPhoto } from './use-own-photos.ts';
import type { PhotoUpload, PhotoUploader } from './use-photo-uploader.ts';

const STATE_BADGES = {
  pending: { label: 'In review', icon: Clock },
  approved: { label: 'Approved', icon: Check },
};

function TileCaption({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="captionStrong"
      color="onScrim"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={layoutStyles.shrink}
    >
      {text}
    </Text>
  );
}

interface CornerButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

function CornerButton({ label, icon, onPress }: CornerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.centered, styles.cornerButton]}>
      <View style={styles.cornerCircle}>
        <Icon icon={icon} size={18} color="onScrim" />
      </View>
    </Touchable>
  );
}

interface PhotoTileProps {
  photo: OwnPhoto;
  tileNumber: number;
  onShowOptions: () => void;
}

export function PhotoTile({ photo, tileNumber, onShowOptions }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const badge = STATE_BADGES[photo.state];
  return (
    <View>
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={`Photo ${tileNumber}, ${badge.label}`}
          style={styles.tile}
        >
          <PhotoImage photo={photo} style={[StyleSheet.absoluteFill, styles.image]} />
          <Row gap={4} justify="center" style={styles.badge}>
            <Icon icon={badge.icon} size={12} color="onScrim" />
            <TileCaption text={badge.label} />
          </Row>
        </View>
      </Sortable.Handle>
      <CornerButton
        label={`Options for photo ${tileNumber}`}
        icon={Ellipsis}
        onPress={onShowOptions}
      />
    </View>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  uploader: PhotoUploader;
  tileNumber: number;
}

export function UploadTile({ upload, uploader, tileNumber }: UploadTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Sortable.Handle mode="fixed-order" style={styles.tile}>
      <Image source={{ uri: upload.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
      {upload.state === 'failed' ? (
        <>
          <Touchable
            label={`Retry photo ${tileNumber}`}
            onPress={() => uploader.retryUpload(upload)}
            style={[styles.centered, styles.overlay]}
          >
            <Icon icon={RotateCw} color="onScrim" />
            <TileCaption text="Retry" />
          </Touchable>
          <CornerButton
            label={`Remove photo ${tileNumber}`}
            icon={X}
            onPress={() => uploader.removeUpload(upload)}
          />
        </>
      ) : (
        <View style={[styles.centered, styles.overlay]}>
          <ActivityIndicator color={colors.onScrim} />
          <TileCaption text={upload.state === 'queued' ? 'Waiting…' : 'Uploading…'} />
        </View>
      )}
    </Sortable.Handle>
  );
}

interface EmptyTileProps {
  tileNumber: number;
  isLoading: boolean;
  onPress: () => void;
}

export function EmptyTile({ tileNumber, isLoading, onPress }: EmptyTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Sortable.Handle mode="fixed-order">
      <Touchable
        label={`Add photo ${tileNumber}`}
        disabled={isLoading}
        onPress={onPress}
        style={[styles.tile, styles.centered, styles.empty]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.textMuted} />
        ) : (
          <Icon icon={Plus} size={28} color="primary" />
        )}
      </Touchable>
    </Sortable.Handle>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { aspectRatio: 3 / 4, borderRadius: RADII.card, overflow: 'hidden' },
  image: { pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  empty: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  overlay: { flex: 1, gap: 4, padding: 4, backgroundColor: colors.scrim },
  badge: { marginTop: 'auto', padding: 4, backgroundColor: colors.scrim },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
  cornerCircle: { padding: 5, backgroundColor: colors.scrim, borderRadius: RADII.pill },
}));
