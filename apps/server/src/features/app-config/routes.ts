import { DEVICE_PLATFORMS, IDENTIFIER_KINDS } from '@overlap/domain';
import { z } from 'zod';
import type { App } from '../../http/route-types.ts';

const appConfigSchema = z
  .object({
    signInMethods: z.array(z.enum(IDENTIFIER_KINDS)),
    pushPlatforms: z.array(z.enum(DEVICE_PLATFORMS)),
    storePlatforms: z.array(z.enum(DEVICE_PLATFORMS)),
    productIds: z.object({ monthly: z.string(), quarterly: z.string() }),
    adFrequency: z.int(),
    supportEmail: z.string(),
  })
  .meta({ id: 'AppConfig' });

export function registerAppConfigRoutes(app: App): void {
  const { providers, settings } = app.dependencies;
  app.get(
    '/v1/config',
    { config: { access: 'public' }, schema: { response: { 200: appConfigSchema } } },
    () => ({
      signInMethods: IDENTIFIER_KINDS.filter((kind) => providers.codeSenders[kind]),
      pushPlatforms: DEVICE_PLATFORMS.filter((platform) => providers.pushSenders[platform]),
      storePlatforms: DEVICE_PLATFORMS.filter((platform) => providers.stores[platform]),
      productIds: settings.productIds,
      adFrequency: settings.adFrequency,
      supportEmail: settings.supportEmail,
    }),
  );
}
