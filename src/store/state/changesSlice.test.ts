import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { api } from '../endpoints/api';
import '../endpoints/files';
import '../endpoints/notifications';
import { reducer } from './reducer';

const write = (name) => api.endpoints[name].initiate({ params: { id: 'any' }, body: {} });

test.each([
  ['booking', write('book'), 1],
  ['changing a photo', write('changePhoto'), 1],
  ['sending a note', api.util.invalidateTags(['notes']), 1],
  ['reading a notification', write('markRead'), 0],
  ['sending a ticket', api.util.invalidateTags(['tickets']), 0],
])('the saved copy follows only changes to what it holds: %s', async (_, action, changes) => {
  const extraArgument = { client: { send: async () => ({ data: {} }) } };
  const store = configureStore({
    reducer,
    middleware: (defaults) => defaults({ thunk: { extraArgument } }).concat(api.middleware),
  });
  await store.dispatch(action);
  expect(store.getState().changes).toBe(changes);
});
