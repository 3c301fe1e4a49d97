export { registerTelemetryRoutes } from './routes.ts';
export { telemetryJobHandlers } from './jobs.ts';
export { registerTelemetryCommands } from './commands.ts';
