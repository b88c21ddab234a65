import { notificationRoutes as routes } from '../types/notifications';
import { api, read, readPages, write } from './api';

export const {
  useNotificationsInfiniteQuery,
  useUnreadQuery,
  useMarkReadMutation,
  useMarkSeenMutation,
  usePreferencesQuery,
  useSavePreferencesMutation,
  useRegisterDeviceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: readPages(build, () => routes.notifications, ['Notifications']),
    unread: read(build, () => routes.unread, ['Notifications']),
    markRead: write(build, () => routes.markRead, ['Notifications']),
    markSeen: write(build, () => routes.markSeen, ['Notifications']),
    preferences: read(build, () => routes.preferences, ['Notifications']),
    savePreferences: write(build, () => routes.savePreferences, ['Notifications']),
    registerDevice: write(build, () => routes.registerDevice, []),
  }),
});

/** A push means that what is on screen may be out of date. */
export const pushArrived = () =>
  api.util.invalidateTags([
    'Notifications',
    'Bookings',
    'Notes',
    'Tickets',
    'Deletions',
    'Therapists',
  ]);
