import { noteRoutes } from '../types/notes';
import { api, read, readPages, write } from './api';

export const { useNoteQuery, useSaveNoteMutation, useProgressInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    note: read(build, noteRoutes.note, ['Notes']),
    saveNote: write(build, noteRoutes.saveNote, ['Notes', 'Bookings', 'Children']),
    progress: readPages(build, noteRoutes.progress, ['Notes']),
  }),
});
