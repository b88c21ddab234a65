import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { authSlice } from './authSlice';
import { clockSlice } from './clockSlice';
import { changesSlice } from './offline/changesSlice';
import { connectionSlice } from './offline/connectionSlice';
import { draftsSlice } from './offline/draftsSlice';
import { savedSlice } from './offline/savedSlice';
import { uploadsSlice } from './transfers/uploadsSlice';

export const reducer = combineSlices(
  api,
  authSlice,
  changesSlice,
  clockSlice,
  connectionSlice,
  draftsSlice,
  savedSlice,
  uploadsSlice,
);

export type AppState = ReturnType<typeof reducer>;
