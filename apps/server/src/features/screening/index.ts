export { screenProfileText, screenText } from './service.ts';
