import { createTextSchema } from '@overlap/domain';
import { z } from 'zod';

const MAX_TITLE_LENGTH = 60;
const MAX_BODY_LENGTH = 200;
const MAX_LINK_LENGTH = 2000;

function parseHttpsUrl(text: string, context: z.RefinementCtx): string {
  const url = URL.parse(text);
  // In `https://bank.example@shop.example`, the credentials disguise the host.
  if (url?.protocol !== 'https:' || url.username || url.password) {
    context.addIssue('Expected an https:// URL without credentials.');
    return z.NEVER;
  }
  return url.href;
}

export const adOptionsSchema = z.object({
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH, requiredMessage: 'Expected text.' }),
  body: createTextSchema({ maxLength: MAX_BODY_LENGTH, requiredMessage: 'Expected text.' }),
  link: z.string().max(MAX_LINK_LENGTH).transform(parseHttpsUrl),
  image: z.string().optional(),
});

export const adSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    body: z.string(),
    linkUrl: z.string(),
    linkHost: z.string(),
    imageUrl: z.string().nullable(),
  })
  .meta({ id: 'Ad' });
export type Ad = z.infer<typeof adSchema>;
