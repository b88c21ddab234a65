export type { Caller } from './Caller';
export { guardRoutes } from './guardRoutes';
export { prepareForViewer } from './prepareForViewer';
export { visibleBooking, visibleChild, visibleNote, type Viewer } from './visibility';
