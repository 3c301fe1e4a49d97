export { registerAdRoutes } from './routes.ts';
export { registerAdCommands } from './commands.ts';
