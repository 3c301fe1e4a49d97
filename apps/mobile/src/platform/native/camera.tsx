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
  return { uri, content: await new File(uri).bytes() };
}

function SelfieView({ ref, onReady, onError }: SelfieViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takeSelfie() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('the camera view is not mounted');
      }
      const photo = await convertToJpeg(picture.uri);
      new File(picture.uri).delete();
      return photo;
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
    return assets?.[0] && convertToJpeg(assets[0].uri);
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
    return Promise.all((assets ?? []).slice(0, maxCount).map(({ uri }) => convertToJpeg(uri)));
  },
};
