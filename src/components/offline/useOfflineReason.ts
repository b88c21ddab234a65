import { t, type Message } from '../../locales/messages';
import { useOnline } from '../../store/hooks';

/** The `disabledReason` of a button that needs the server, such as "You need a connection to book". */
export const useOfflineReason = (reason: Message): string | undefined =>
  useOnline() ? undefined : t(reason);
