import { PHOTO_LONG_EDGE_PX } from '@overlap/domain';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, Gallery, LocalPhoto, SelfieViewProps } from '../camera.ts';
import { createPermissionControl } from './permission-control.ts';

const JPEG_QUALITY = 0.85;

/** Downsamples while decoding: a full-size camera photo can exhaust the app's memory. */
async function convertToJpeg(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: PHOTO_LONG_EDGE_PX,
    maxHeight: PHOTO_LONG_EDGE_PX,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  // The preview is a data URI, because a file would stay in the cache directory after sign-out.
  const file = new File(uri);
  try {
    return { uri: `data:image/jpeg;base64,${await file.base64()}`, content: await file.bytes() };
  } finally {
    file.delete();
  }
}

/** Deletes the module's full-size copy, which can hold GPS coordinates. */
function convertTemporaryFile(uri: string): Promise<LocalPhoto> {
  return convertToJpeg(uri).finally(() => new File(uri).delete());
}

function convertPickedAsset({ type, uri }: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> {
  // For an unknown media type, Android returns the member's own file instead of a copy.
  return type === 'image' ? convertTemporaryFile(uri) : convertToJpeg(uri);
}

function SelfieView({ ref, onReady, onError }: SelfieViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takeSelfie() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('the camera view is not mounted');
      }
      return convertTemporaryFile(picture.uri);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="front"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  ...createPermissionControl(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync({
      cameraType: ImagePicker.CameraType.front,
    });
    return assets?.[0] && convertPickedAsset(assets[0]);
  },
  SelfieView,
};

export const gallery: Gallery = {
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android's fallback picker ignores `selectionLimit`.
    return Promise.all((assets ?? []).slice(0, maxCount).map(convertPickedAsset));
  },
};
