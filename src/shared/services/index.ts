export { AppEvents } from './events';
export { ServicesProvider, useServices } from './ServicesProvider';
export type { Services } from './ServicesProvider';
