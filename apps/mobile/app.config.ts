import { buildAppConfig } from './config/build-app-config.mts';

export default buildAppConfig(process.env);
