import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { z } from 'zod';
import type { AdminContext } from '../../admin/admin-context.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { idSchema } from '../../http/route-types.ts';
import { normalizeImage } from '../photos/index.ts';
import { findAd, insertAd, listAdStatistics, markAdRetired } from './repository.ts';
import { adOptionsSchema } from './schemas.ts';

/** Returns the file key. */
async function storeImage(context: AdminContext, adId: string, imagePath: string): Promise<string> {
  const fileKey = `ads/${adId}.jpg`;
  await context.fileStorage.writeFile(fileKey, await normalizeImage(await readFile(imagePath)));
  return fileKey;
}

async function addAd(context: AdminContext, options: unknown): Promise<void> {
  const parsedOptions = adOptionsSchema.safeParse(options);
  if (!parsedOptions.success) {
    throw new Error(z.prettifyError(parsedOptions.error));
  }
  const { title, body, link, image } = parsedOptions.data;
  const id = randomUUID();
  await insertAd(context.database, {
    id,
    title,
    body,
    linkUrl: link,
    imageFileKey: image === undefined ? null : await storeImage(context, id, image),
    createdAt: context.clock.getCurrentTime(),
  });
  context.output.log(`Added ad ${id}.`);
}

async function printAds({ database, output }: AdminContext): Promise<void> {
  const ads = await listAdStatistics(database);
  if (ads.length === 0) {
    output.log('There are no ads. Add one with add-ad.');
    return;
  }
  output.table(
    ads.map((ad) => ({
      id: ad.id,
      title: ad.title,
      link: ad.linkUrl,
      state: ad.retiredAt ? 'retired' : 'active',
      impressions: ad.impressionCount,
      taps: ad.tapCount,
      reports: Object.entries(ad.reportCounts)
        .map(([reason, reportCount]) => `${reportCount} ${reason}`)
        .join(', '),
    })),
  );
}

async function retireAd({ database, clock, output }: AdminContext, adId: string): Promise<void> {
  if (!idSchema.safeParse(adId).success || !(await findAd(database, adId))) {
    throw new NotFoundError('adId', adId);
  }
  await markAdRetired(database, adId, clock.getCurrentTime());
  output.log(`Retired ad ${adId}.`);
}

export function registerAdCommands(program: Command, context: AdminContext): void {
  program
    .command('add-ad')
    .description('add a sponsored card and start serving it to free members')
    .requiredOption('--title <text>', "the card's heading")
    .requiredOption('--body <text>', 'the text under the heading')
    .requiredOption('--link <url>', 'the HTTPS URL that a tap opens')
    .option('--image <path>', 'a JPEG or PNG file')
    .action((options: unknown) => addAd(context, options));
  program
    .command('list-ads')
    .description('list every ad with its impressions, taps and reports')
    .action(() => printAds(context));
  program
    .command('retire-ad <adId>')
    .description('stop serving an ad and keep its statistics')
    .action((adId: string) => retireAd(context, adId));
}
