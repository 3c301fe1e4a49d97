export { createTemplateDatabase as default } from './test-database.ts';
