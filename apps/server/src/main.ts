import { loadConfig } from './config/load-config.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { startService } from './start-service.ts';

await runEntryPoint(() => startService(loadConfig(process.env)));
