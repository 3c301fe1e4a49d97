/** For development, tests and operator commands. `npm start` has no default. */
const DEVELOPMENT_DATABASE_URL = 'postgres://overlap:overlap@localhost:5432/overlap_dev';

export function getDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return environment.DATABASE_URL?.trim() || DEVELOPMENT_DATABASE_URL;
}
