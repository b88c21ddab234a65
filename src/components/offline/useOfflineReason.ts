import { t, type Message } from '../../locales/messages';
import { useOnline, useOutdated } from '../../store/hooks';

/** The `disabledReason` of a button that needs the server, such as "You need a connection to book". */
export function useOfflineReason(reason: Message): string | undefined {
  const outdated = useOutdated();
  if (useOnline()) return undefined;
  return outdated ? t('Update the app to do this') : t(reason);
}
