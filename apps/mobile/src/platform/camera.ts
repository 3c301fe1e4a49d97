import type { ComponentType, Ref } from 'react';
import type { PermissionControl } from './permission.ts';

/** An upright JPEG whose long edge is at most 1080 pixels. */
export interface LocalPhoto {
  /** For a preview. */
  uri: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface SelfieViewHandle {
  takeSelfie: () => Promise<LocalPhoto>;
}

export interface SelfieViewProps {
  ref: Ref<SelfieViewHandle>;
  /** `takeSelfie` fails before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera extends PermissionControl {
  /** Opens the system camera. Resolves to undefined if the member cancels. */
  takePhoto: () => Promise<LocalPhoto | undefined>;
  /** A live view of the front camera that fills its parent. */
  SelfieView: ComponentType<SelfieViewProps>;
}

export interface Gallery {
  /** Opens the system picker, which needs no permission. Resolves to [] if the member cancels. */
  pickPhotos: (maxCount: number) => Promise<LocalPhoto[]>;
}
