import { createStore } from '../../src/store/createStore';
import { restoreSignIn, stopStoring } from '../../src/store/signIn';
import type { Signed } from '../../src/types/accounts';
import { startFaultyProxy } from './faultyProxy';

/** The app's real store on a device of its own, behind a network that fails on demand. */
export async function openDevice(
  origin: string,
  person: Signed,
  entries = new Map<string, string>(),
) {
  const network = await startFaultyProxy(origin);
  let signed = person;
  const credentials = {
    load: async () => signed,
    save: async (next) => void (signed = next),
  };
  const storage = {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
  async function launch() {
    const store = createStore({
      serverUrl: network.url,
      credentials,
      storage,
      shelf: { wipe: async () => {} },
    } as any);
    await store.dispatch(restoreSignIn());
    return store;
  }

  const device = {
    network,
    entries,
    store: await launch(),
    async restart() {
      await device.store.dispatch(stopStoring());
      device.store = await launch();
    },
    close: () => device.store.dispatch(stopStoring()).then(network.close),
  };
  return device;
}
