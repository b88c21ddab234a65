import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, createTransform, getStoredState, purgeStoredState } from 'redux-persist';
import type { DeviceStorage } from '../../types/device';
import { clockOffsetSeen } from '../clockSlice';
import { draftsRestored, draftStorageFailed, type Drafts } from './draftsSlice';
import type { Saved } from './Saved';
import { savedRestored } from './savedSlice';
import { withinBudget } from './withinBudget';

// Stored in each entry. Changing the shape of drafts needs a new number and a migration.
const format = 1;

interface Kept {
  saved: Saved;
  drafts: { byId: Drafts };
  clock: { offset: number };
}

type Entry = 'saved' | 'drafts';

export interface Keeper {
  /** Loads this user's saved data and drafts, and stores every change from then on. */
  open(userId: string): Promise<void>;
  /** Stops storing, and wipes the entries that are named. */
  close(...wipe: Entry[]): Promise<void>;
}

const bounded = createTransform(withinBudget, null, { whitelist: ['saved'] });

/** Drafts have an entry of their own, so that no trouble with the saved data can lose them. */
export function createKeeper(storage: DeviceStorage, getStore: () => Store<Kept>): Keeper {
  let closeCurrent: Keeper['close'] | undefined;

  async function close(...wipe: Entry[]): Promise<void> {
    const closing = closeCurrent?.(...wipe);
    closeCurrent = undefined;
    await closing;
  }

  async function open(userId: string): Promise<void> {
    await close('saved');
    const store = getStore();
    const entry = (name: Entry) => ({ key: `${name}:${userId}`, storage });
    const load = async (name: Entry): Promise<Partial<Kept>> =>
      (await getStoredState(entry(name))) ?? {};
    const loadDrafts = async () =>
      store.dispatch(draftsRestored((await load('drafts')).drafts?.byId));

    const [stored, draftsRead] = await Promise.all([
      load('saved').catch((): Partial<Kept> => ({})),
      loadDrafts().catch(() => false),
    ]);
    // Drafts that could not be read this time must not be written over.
    if (!draftsRead) store.dispatch(draftStorageFailed());
    store.dispatch(savedRestored(stored.saved));
    if (stored.clock) store.dispatch(clockOffsetSeen(stored.clock.offset));

    const savedWriter = createPersistoid({
      ...entry('saved'),
      throttle: 50,
      transforms: [bounded],
    });
    const draftsWriter = createPersistoid({
      ...entry('drafts'),
      writeFailHandler: () => store.dispatch(draftStorageFailed()),
    });

    let last = store.getState();
    const stopWriting = store.subscribe(() => {
      const { saved, clock, drafts } = store.getState();
      if (saved !== last.saved || clock !== last.clock)
        savedWriter.update({ format, saved, clock });
      if (draftsRead && drafts.byId !== last.drafts.byId) {
        draftsWriter.update({ format, drafts: { byId: drafts.byId } });
      }
      last = store.getState();
    });
    const stopWatching = storage.watch?.(`persist:${entry('drafts').key}`, loadDrafts);

    closeCurrent = async (...wipe) => {
      stopWriting();
      stopWatching?.();
      await Promise.all([savedWriter.flush(), draftsWriter.flush()]);
      await Promise.all(wipe.map((name) => purgeStoredState(entry(name))));
    };
  }

  return { open, close };
}
