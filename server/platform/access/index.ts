export type { Caller } from './Caller';
export { guardRoutes } from './guardRoutes';
export { visibleBooking, visibleChild, visibleNote } from './visibility';
