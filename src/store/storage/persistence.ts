import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, createTransform, getStoredState, purgeStoredState } from 'redux-persist';
import type { DeviceStorage } from '../../types/device';
import type { Upload } from '../../types/drafts';
import { clockOffsetSeen } from '../connection/clockSlice';
import { uploadsRestored } from '../state/uploadsSlice';
import { draftsRestored, draftStorageFailed, type Drafts } from '../state/draftsSlice';
import type { Saved } from '../endpoints/Saved';
import { savedRestored } from '../state/savedSlice';
import { FORMAT, readDrafts, readSaved, readUploads } from './storedEntries';
import { withinBudget } from './withinBudget';

interface Kept {
  saved: Saved;
  drafts: { byId: Drafts };
  uploads: Upload[];
  clock: { offset: number };
}

type Entry = 'saved' | 'drafts' | 'uploads';

export interface Persistence {
  /** Loads this user's saved data, drafts and uploads, and stores every change from then on. */
  open(userId: string): Promise<void>;
  /** Stops storing, and wipes the entries that are named. */
  close(...wipe: Entry[]): Promise<void>;
}

const bounded = createTransform(withinBudget, null, { whitelist: ['saved'] });

/** Progress changes many times a second, and is of no use after a restart. */
const stepsOf = (uploads: Upload[]): string => uploads.map(({ id, status }) => id + status).join();

/** Drafts have an entry of their own, so that no trouble with the saved data can lose them. */
export function createPersistence(
  storage: DeviceStorage,
  getStore: () => Store<Kept>,
): Persistence {
  let closeCurrent: Persistence['close'] | undefined;

  async function close(...wipe: Entry[]): Promise<void> {
    const closing = closeCurrent?.(...wipe);
    closeCurrent = undefined;
    await closing;
  }

  async function open(userId: string): Promise<void> {
    await close();
    const store = getStore();
    const entry = (name: Entry) => ({ key: `${name}:${userId}`, storage });
    const load = async (name: Entry) =>
      (await getStoredState(entry(name))) as Record<string, unknown> | undefined;

    // Drafts that cannot be read must not be written over. Undefined stands for all of them.
    let unreadable: object | undefined;
    // Writing back what another tab has stored could undo its next keystrokes.
    let loaded: Drafts = {};
    async function loadDrafts(): Promise<void> {
      const read = await load('drafts')
        .then(readDrafts)
        .catch(() => undefined);
      unreadable = read?.unreadable;
      loaded = read?.drafts ?? {};
      store.dispatch(draftsRestored(loaded));
      if (!read) store.dispatch(draftStorageFailed());
    }

    const [stored, uploading] = await Promise.all([
      load('saved')
        .catch(() => undefined)
        .then(readSaved),
      load('uploads')
        .catch(() => undefined)
        .then(readUploads),
      loadDrafts(),
    ]);
    store.dispatch(savedRestored(stored.saved));
    store.dispatch(uploadsRestored(uploading));
    if (stored.offset !== undefined) store.dispatch(clockOffsetSeen(stored.offset));

    const writers = {
      saved: createPersistoid({ ...entry('saved'), throttle: 50, transforms: [bounded] }),
      drafts: createPersistoid({
        ...entry('drafts'),
        writeFailHandler: () => store.dispatch(draftStorageFailed()),
      }),
      uploads: createPersistoid(entry('uploads')),
    };
    const format = FORMAT;
    let last = store.getState();
    const stopWriting = store.subscribe(() => {
      const { saved, clock, drafts, uploads } = store.getState();
      if (saved !== last.saved || clock !== last.clock)
        writers.saved.update({ format, saved, clock });
      if (unreadable && drafts.byId !== last.drafts.byId && drafts.byId !== loaded) {
        writers.drafts.update({ format, drafts: { byId: { ...unreadable, ...drafts.byId } } });
      }
      if (stepsOf(uploads) !== stepsOf(last.uploads)) writers.uploads.update({ format, uploads });
      last = store.getState();
    });
    const stopWatching = storage.watch?.(`persist:${entry('drafts').key}`, loadDrafts);

    closeCurrent = async (...wipe) => {
      stopWriting();
      stopWatching?.();
      await Promise.all(Object.values(writers).map((writer) => writer.flush()));
      await Promise.all(wipe.map((name) => purgeStoredState(entry(name))));
    };
  }

  return { open, close };
}
