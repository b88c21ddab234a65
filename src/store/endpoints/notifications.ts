import { notificationRoutes as routes } from '../../types/notifications';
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
    notifications: readPages(build, routes.notifications, ['notifications']),
    unread: read(build, routes.unread, ['notifications']),
    markRead: write(build, routes.markRead, ['notifications']),
    markSeen: write(build, routes.markSeen, ['notifications']),
    preferences: read(build, routes.preferences, ['notifications']),
    savePreferences: write(build, routes.savePreferences, ['notifications']),
    registerDevice: write(build, routes.registerDevice, []),
  }),
});

/** A push means that what is on screen may be out of date. */
export const pushArrived = () =>
  api.util.invalidateTags([
    'notifications',
    'bookings',
    'notes',
    'tickets',
    'deletions',
    'therapists',
  ]);
