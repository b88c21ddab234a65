import { useOnline } from '../../store/hooks';

/** The `disabledReason` of a button that needs the server, such as `useOfflineReason('book')`. */
export const useOfflineReason = (verb: string): string | undefined =>
  useOnline() ? undefined : `You need a connection to ${verb}`;
