import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Credentials } from '../types/credentials';
import { api, type StoreExtra } from './api';
import { authSlice, signedOut } from './authSlice';
import { createClient } from './client';
import { clockOffsetSeen, clockSlice } from './clockSlice';
import { createTransport } from './transport';

interface Device {
  serverUrl: string;
  credentials: Credentials;
}

const reducer = combineSlices(api, authSlice, clockSlice);

export function createStore({ serverUrl, credentials }: Device) {
  const transport = createTransport(serverUrl, (serverTime) => {
    store.dispatch(clockOffsetSeen(serverTime - Date.now()));
  });
  const client = createClient(transport, credentials, () => {
    store.dispatch(signedOut({ expired: true }));
    store.dispatch(api.util.resetApiState());
  });
  const extraArgument: StoreExtra = { client };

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

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
