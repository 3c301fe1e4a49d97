import { z } from 'zod';

const buildSettingsSchema = z
  .object({
    APP_VARIANT: z.enum(['development', 'release']).default('release'),
    APP_ID: z.string().default('com.example.overlap'),
    API_URL: z
      .url({ protocol: /^https$/, error: 'must be an https:// URL' })
      .transform((url) => new URL(url).origin)
      .optional(),
    GOOGLE_MAPS_API_KEY: z.string().optional(),
    GOOGLE_SERVICES_FILE: z.string().optional(),
    EAS_PROJECT_ID: z.string().optional(),
    EAS_BUILD: z.string().optional(),
  })
  .refine(
    (settings) => !settings.EAS_BUILD || settings.APP_VARIANT !== 'release' || settings.API_URL,
    {
      path: ['API_URL'],
      error: 'is required for a release build',
    },
  );

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

export function parseBuildSettings(environment: object): BuildSettings {
  const { data, error } = buildSettingsSchema.safeParse(environment);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return data;
}
