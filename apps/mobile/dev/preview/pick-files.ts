import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalPhoto } from '../../src/platform/camera.ts';

/** Opens the browser's file chooser. The server resizes the files. */
export async function pickFiles(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
  return Promise.all(
    (assets ?? []).slice(0, maxCount).map(async ({ uri }) => ({
      uri,
      content: new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    })),
  );
}

export async function pickSelfieFile(): Promise<LocalPhoto> {
  const [photo] = await pickFiles(1);
  if (!photo) {
    throw new Error('the file chooser was cancelled');
  }
  return photo;
}
