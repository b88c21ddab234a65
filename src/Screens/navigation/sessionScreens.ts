export { CallScreen } from '../session/Call/CallScreen';
export { CallTicketScreen } from '../session/Call/CallTicketScreen';
export { FileViewerScreen } from '../session/FileViewer/FileViewerScreen';
export { FilesScreen } from '../session/Files/FilesScreen';
export { NoteHistoryScreen } from '../session/NoteHistory/NoteHistoryScreen';
export { PastSessionsScreen } from '../session/PastSessions/PastSessionsScreen';
export { RescheduleScreen } from '../session/Reschedule/RescheduleScreen';
export { SessionDetailScreen } from '../session/SessionDetail/SessionDetailScreen';
