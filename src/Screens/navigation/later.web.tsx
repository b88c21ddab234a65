import { useEffect, useState, type ComponentType } from 'react';
import { Pending } from '../../components/ui/Loaded';
import { msg } from '../../locales/messages';
import { SECOND } from '../../rules/time';
import { useOnline } from '../../store/hooks';
import { OFFLINE } from '../../store/connection/transport';
import type * as laterScreens from './laterScreens';

type Later = typeof laterScreens;

const PREFETCH_AFTER = SECOND / 4;
const RETRY_EVERY = 5 * SECOND;
const NOT_FETCHED = {
  message: msg('The app may have been updated. Trying again loads the latest.'),
};

let fetched: Later | undefined;

const fetchLater = async (): Promise<Later> => (fetched ??= await import('./laterScreens'));

/** Fetches the other screens once the first is drawn, to have them offline and after an update. */
export function prefetchLater(): () => void {
  let timer = setTimeout(attempt, PREFETCH_AFTER);
  function attempt() {
    fetchLater().catch(() => (timer = setTimeout(attempt, RETRY_EVERY)));
  }
  return () => clearTimeout(timer);
}

/** Stands in for a screen that is opened before its file has come. */
function Fetching({ onFetched }: { onFetched: (screens: Later) => void }) {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const attempt = () => fetchLater().then(onFetched, () => setFailed(true));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- again when the connection returns
  useEffect(() => void attempt(), [online]);

  // An update takes the old file off the server. With no connection a reload would lose the app.
  const { error, refetch } = online
    ? { error: NOT_FETCHED, refetch: () => window.location.reload() }
    : { error: OFFLINE, refetch: attempt };
  return <Pending query={{ error: failed ? error : undefined, isFetching: false, refetch }} />;
}

export function later<Name extends keyof Later>(name: Name): Later[Name] {
  function LaterScreen(props: object) {
    const [screens, setScreens] = useState(fetched);
    if (!screens) return <Fetching onFetched={setScreens} />;
    const Screen = screens[name] as ComponentType;
    return <Screen {...props} />;
  }
  return LaterScreen as Later[Name];
}
