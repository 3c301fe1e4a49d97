import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalPhoto } from '../../../platform/camera.ts';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { useServices } from '../../../platform/services.ts';
import { useShowMenu } from '../../../ui/menu.tsx';

const CAMERA_RATIONALE: Confirmation = {
  title: 'Use your camera?',
  message: 'We need the camera to take your photo. Your phone will ask for permission next.',
  confirmLabel: 'Continue',
};
const GALLERY_FALLBACK: Confirmation = {
  title: 'Camera access is off',
  message: 'You can choose photos from your gallery instead.',
  confirmLabel: 'Open gallery',
};

interface PhotoPicker {
  isCameraDenied: boolean;
  /** True until the chosen photos have been resized. */
  isPicking: boolean;
  showSourceMenu: () => void;
}

export function usePhotoPicker(
  maxCount: number,
  onPick: (photos: LocalPhoto[]) => void,
): PhotoPicker {
  const { camera, gallery, dialogs } = useServices();
  const showMenu = useShowMenu();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const pickFromGallery = (): Promise<LocalPhoto[]> => gallery.pickPhotos(maxCount);
  const pickFromCamera = async (): Promise<LocalPhoto[]> => {
    const needsRationale = (await camera.getPermission()) === 'undetermined';
    if (needsRationale && !(await dialogs.requestConfirmation(CAMERA_RATIONALE))) {
      return [];
    }
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    if (!isGranted) {
      return (await dialogs.requestConfirmation(GALLERY_FALLBACK)) ? pickFromGallery() : [];
    }
    const photo = await camera.takePhoto();
    return photo ? [photo] : [];
  };

  const pickPhotos = useMutation({
    mutationFn: (source: 'camera' | 'gallery') =>
      source === 'camera' ? pickFromCamera() : pickFromGallery(),
    onSuccess: onPick,
  });

  return {
    isCameraDenied,
    isPicking: pickPhotos.isPending,
    showSourceMenu: () =>
      showMenu({
        items: [
          { label: 'Choose from gallery', onPress: () => pickPhotos.mutate('gallery') },
          { label: 'Take a photo', onPress: () => pickPhotos.mutate('camera') },
        ],
      }),
  };
}
