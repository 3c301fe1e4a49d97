export { screenProfileText, screenText } from './screen-text.ts';
