import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, type ComponentType, type ReactElement } from 'react';
import type { LocalPhoto, SelfieViewProps } from '../src/platform/camera.ts';
import { layoutStyles } from '../src/ui/layout.tsx';

export function createFakeSelfieView(
  takeSelfie: () => Promise<LocalPhoto>,
  previewUri?: string,
): ComponentType<SelfieViewProps> {
  return function FakeSelfieView({ ref, onReady }: SelfieViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ takeSelfie }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <Image source={previewUri} style={layoutStyles.fill} />;
  };
}
