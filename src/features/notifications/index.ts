export { createSocketPushGateway } from './services/socketPushGateway';
