import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Upload } from '../../types/drafts';
import { signedOut } from '../connection/authSlice';
import { childrenApi } from '../endpoints/children';

const isUnderWay = ({ status }: Upload): boolean => status === 'waiting' || status === 'sending';

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [] as Upload[],
  reducers: {
    uploadsRestored: (_, { payload }: PayloadAction<Upload[]>) =>
      payload.map((upload): Upload =>
        isUnderWay(upload) ? { ...upload, status: 'stopped' } : upload,
      ),
    uploadAdded: (uploads, { payload }: PayloadAction<Upload>) => [...uploads, payload],
    uploadChanged(uploads, { payload }: PayloadAction<Partial<Upload> & { id: string }>) {
      const upload = uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadRemoved: (uploads, { payload }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => [])
      .addMatcher(childrenApi.endpoints.children.matchFulfilled, (uploads, { payload }) => {
        const kept = uploads.filter(({ childId }) =>
          payload.items.some(({ id }) => id === childId),
        );
        return kept.length < uploads.length ? kept : undefined;
      }),
});

export const { uploadsRestored, uploadAdded, uploadChanged, uploadRemoved } = uploadsSlice.actions;
