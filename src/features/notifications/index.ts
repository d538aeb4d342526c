export { NotificationSettings } from './components/NotificationSettings';
export { useNotificationRouting } from './hooks/useNotificationRouting';
export { createSocketPushGateway } from './services/socketPushGateway';
export { startNotifications } from './services/startNotifications';
