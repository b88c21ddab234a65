import { createSlice, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../api';

const isChange = (action: UnknownAction): boolean =>
  api.util.invalidateTags.match(action) ||
  action.type === `${api.reducerPath}/executeMutation/fulfilled`;

/** Counts the changes that this device has made, so that the saved copy can follow them. */
export const changesSlice = createSlice({
  name: 'changes',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(isChange, (count) => count + 1),
});
