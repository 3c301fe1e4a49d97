import type { ExpoConfig } from 'expo/config';
import { buildAppConfig } from '../../config/build-app-config.mts';

// Metro serves this manifest. The native project is built from apps/mobile.
const { name, slug, scheme, version, extra, platforms } = buildAppConfig(process.env);

export default { name, slug, scheme, version, extra, platforms } satisfies ExpoConfig;
