import { configureStore } from '@reduxjs/toolkit';
import type { Credentials } from '../types/credentials';
import type { DeviceStorage } from '../types/device';
import type { FileShelf } from '../types/deviceFiles';
import { api, type StoreExtra } from './api';
import { createClient } from './client';
import { clockOffsetSeen } from './clockSlice';
import { connectionSeen } from './offline/connectionSlice';
import { createPersistence, type Persistence } from './offline/persistence';
import { reducer } from './reducer';
import { forgetUser } from './signIn';
import { createTransfers } from './transfers/createTransfers';
import { createTransport } from './transport';

interface Device {
  serverUrl: string;
  credentials: Credentials;
  storage: DeviceStorage;
  shelf: FileShelf;
}

export function createStore({ serverUrl, credentials, storage, shelf }: Device) {
  const transport = createTransport(serverUrl, (serverTime) => {
    store.dispatch(connectionSeen(serverTime !== null));
    if (serverTime) store.dispatch(clockOffsetSeen(serverTime - Date.now()));
  });
  const client = createClient(transport, credentials, (ending) => {
    void store.dispatch(forgetUser(ending));
  });
  const persistence: Persistence = createPersistence(storage, () => store);
  const transfers = createTransfers(serverUrl, client, shelf);
  const extraArgument: StoreExtra & { persistence: Persistence } = {
    client,
    persistence,
    transfers,
  };

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}

export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
