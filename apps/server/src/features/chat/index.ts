export { registerChatRoutes } from './routes.ts';
export {
  appendMessage,
  findMessageByClientId,
  markMessageChanged,
  type Message,
} from './message-repository.ts';
export { baseMessageSchema, sequenceSchema, textMessageSchema } from './schemas.ts';
