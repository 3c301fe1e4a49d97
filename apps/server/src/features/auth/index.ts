export { registerAccessControl } from './access-control.ts';
export { issueCode, redeemCode } from './code-service.ts';
export { registerRoleCommands } from './commands.ts';
export { hashIdentifier, requireIdentifier } from './identifiers.ts';
export { authJobHandlers } from './jobs.ts';
export { registerAuthRoutes } from './routes.ts';
export { createSession, findOrCreateUser, findSessionByToken } from './session-service.ts';
