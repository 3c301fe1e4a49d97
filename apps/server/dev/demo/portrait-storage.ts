import { basename } from 'node:path';
import { GENDERS, type Gender } from '@overlap/domain';
import { z } from 'zod';
import type { Dependencies } from '../../src/dependencies.ts';
import type { FileStorage } from '../../src/providers/file-storage/file-storage.ts';
import { renderDemoPortrait } from '../demo-profiles/index.ts';

const KEY_PREFIX = 'demo-portrait:';

const portraitParametersSchema = z.tuple([z.int(), z.enum(GENDERS), z.int(), z.int()]);

/** Returns the `idempotencyKey` of a demo photo, which holds all that is needed to render it. */
export function buildPortraitKey(
  seed: number,
  gender: Gender,
  age: number,
  photoIndex: number,
): string {
  return KEY_PREFIX + JSON.stringify([seed, gender, age, photoIndex]);
}

/** Renders a demo photo whose file is missing. Rendering all of them would delay the first start. */
export function createPortraitStorage({ database, providers }: Dependencies): FileStorage {
  const { fileStorage } = providers;

  async function createPortraitFile(fileKey: string): Promise<Uint8Array | undefined> {
    const photo = await database
      .selectFrom('photos')
      .select('idempotencyKey')
      .where('id', '=', basename(fileKey, '.jpg'))
      .where('idempotencyKey', '^@', KEY_PREFIX)
      .executeTakeFirst();
    if (!photo) {
      return undefined;
    }
    const parameters: unknown = JSON.parse(photo.idempotencyKey.slice(KEY_PREFIX.length));
    const content = await renderDemoPortrait(...portraitParametersSchema.parse(parameters));
    await fileStorage.writeFile(fileKey, content);
    return content;
  }

  return {
    ...fileStorage,
    readFile: async (fileKey) =>
      (await fileStorage.readFile(fileKey)) ?? createPortraitFile(fileKey),
  };
}
