import * as z from 'zod';
import { user } from './accounts';
import { id, page } from './fields';
import type { Routes } from './route';
import { searchQuery } from './search';

export const DELETION_DAYS = 30;

export const BOOKING_PAUSED =
  'You have asked us to delete your data. To book, withdraw that request in Settings.';

const mayAsk = ['parent', 'therapist', 'applicant'] as const;

export const deletionRoutes = {
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion',
    summary: "Ask for the user's data to be deleted, which cancels their coming sessions",
    access: mayAsk,
    reply: user,
  },
  withdrawDeletion: {
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Withdraw a deletion request',
    access: mayAsk,
    reply: user,
  },
  deletions: {
    method: 'GET',
    path: '/admin/deletions',
    summary: 'Users who have asked for deletion, oldest request first',
    access: ['admin'],
    query: searchQuery,
    reply: page(user),
  },
  completeDeletion: {
    method: 'POST',
    path: '/admin/deletions/:userId/complete',
    summary: 'Remove every row and stored file of a user who has asked for it',
    access: ['admin'],
    params: z.object({ userId: id }),
  },
} as const satisfies Routes;
