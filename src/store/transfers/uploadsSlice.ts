import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedFile } from '../../types/deviceFiles';
import { signedIn, signedOut } from '../authSlice';

export interface Upload {
  /** Becomes the file's id, so that a retry never makes a second file. */
  id: string;
  childId: string;
  file: PickedFile;
  /** The therapist who gets the file as soon as it has arrived. */
  shareWith?: string;
  /** `failed` is worth another try, and `refused` is not. */
  status: 'waiting' | 'sending' | 'failed' | 'refused';
  sentBytes: number;
  problem?: string;
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [] as Upload[],
  reducers: {
    uploadAdded: (uploads, { payload }: PayloadAction<Upload>) => [...uploads, payload],
    uploadChanged(uploads, { payload }: PayloadAction<Partial<Upload> & { id: string }>) {
      const upload = uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadRemoved: (uploads, { payload }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => []).addCase(signedIn, () => []),
});

export const { uploadAdded, uploadChanged, uploadRemoved } = uploadsSlice.actions;
