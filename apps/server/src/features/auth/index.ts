export { registerAccessControl } from './access-control.ts';
export { deleteCode } from './code-repository.ts';
export { issueCode, redeemCode } from './code-service.ts';
export { registerRoleCommands } from './commands.ts';
export { hashIdentifier, requireIdentifier } from './identifiers.ts';
export { authJobHandlers } from './jobs.ts';
export { CODE_ATTEMPT_RATE_LIMIT, CODE_REQUEST_RATE_LIMIT, registerAuthRoutes } from './routes.ts';
export { codeInputSchema } from './schemas.ts';
export {
  createSession,
  findOrCreateUser,
  findSessionByToken,
  revokeAllSessions,
} from './session-service.ts';
export { findUserByIdentifier, listIdentifiers } from './user-repository.ts';
