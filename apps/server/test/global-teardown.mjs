export { dropTemplateDatabase as default } from './test-database.ts';
