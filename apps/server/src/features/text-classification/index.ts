export {
  isStatisticalOnly,
  isUrgent,
  MESSAGE_CATEGORIES,
  type MessageCategory,
} from './categories.ts';
export { classifyMessage } from './classify-message.ts';
