import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType } from 'react';
import { Pending } from '../../components/ui/Loaded';
import { t } from '../../locales/messages';
import { SECOND } from '../../rules/time';
import { OFFLINE } from '../../store/connection/transport';
import { useOnline } from '../../store/hooks';
import type { ScreenGroup, ScreenName, ScreenProps, screens } from '../../types/navigation';
import type { Role } from '../../types/route';
import * as accountScreens from './accountScreens';

const RETRY_EVERY = 5 * SECOND;

/** A group exports `NameScreen` for each of its screens. Home has a part in each role's group. */
type Exports<Group extends ScreenGroup> = {
  [
    Name in Exclude<ScreenName, 'Home'> as (typeof screens)[Name]['group'] extends Group
      ? `${Name}Screen`
      : never
  ]: ComponentType<ScreenProps<Name>>;
};

const importers: { [Group in ScreenGroup]: () => Promise<Exports<Group>> } = {
  account: () => Promise.resolve(accountScreens),
  family: () => import('./familyScreens'),
  therapist: () => import('./therapistScreens'),
  staff: () => import('./staffScreens'),
  session: () => import('./sessionScreens'),
};

const groupsOf: Record<Role, ScreenGroup[]> = {
  parent: ['family', 'session'],
  therapist: ['therapist', 'session'],
  admin: ['staff'],
};

// Everyone starts on the account's screens, so they come with the app.
const loaded: Partial<Record<ScreenGroup, object>> = { account: accountScreens };
const load = async (group: ScreenGroup): Promise<object> =>
  (loaded[group] ??= await importers[group]());

/** Fetches all of a role's screens at once, to have them offline and after the server is updated. */
export function useScreensOf(role: Role | undefined): void {
  useEffect(() => {
    if (!role) return;
    const attempt = () =>
      Promise.all(groupsOf[role].map(load)).then(
        () => clearInterval(retry),
        () => {},
      );
    const retry = setInterval(attempt, RETRY_EVERY);
    void attempt();
    return () => clearInterval(retry);
  }, [role]);
}

/** Stands in for a screen that is opened before its group has come. */
function Fetching({ group, onLoaded }: { group: ScreenGroup; onLoaded(exports: object): void }) {
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  const attempt = () => load(group).then(onLoaded, () => setFailed(true));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- again when the connection returns
  useEffect(() => void attempt(), [online]);
  // An update takes the old file off the server. With no connection a reload would lose the app.
  const updated = { message: t('The app may have been updated. Trying again loads the latest.') };
  const [error, refetch] = online ? [updated, () => reloadAppAsync()] : [OFFLINE, attempt];
  return <Pending query={{ error: failed ? error : undefined, isFetching: false, refetch }} />;
}

export function screenFrom(group: ScreenGroup, name: string): ComponentType {
  return function GroupScreen(props) {
    const [exports, setExports] = useState(loaded[group]);
    if (!exports) return <Fetching group={group} onLoaded={setExports} />;
    const Screen = (exports as Record<string, ComponentType>)[`${name}Screen`]!;
    return <Screen {...props} />;
  };
}
