import { DAY, HOUR, MINUTE } from '../../../src/rules/time';
import type { NotificationKind } from '../../../src/types/notifications';

interface Kind {
  /** Fixed words, since a push or a mail passes through others' hands and shows on a lock screen. */
  title: string;
  body: string;
  /** How long after it is due a push or a mail is still of use. */
  usefulFor: number;
}

const news = (title: string, body: string): Kind => ({ title, body, usefulFor: 7 * DAY });

export const kinds: Record<NotificationKind, Kind> = {
  session_booked: {
    title: 'A session was booked',
    body: 'Open the app to see when it is.',
    usefulFor: 3 * DAY,
  },
  session_moved: {
    title: 'A session was moved',
    body: 'Open the app to see its new time.',
    usefulFor: 3 * DAY,
  },
  session_cancelled: {
    title: 'A session was cancelled',
    body: 'Open the app to see which one.',
    usefulFor: 3 * DAY,
  },
  reminder_24h: {
    title: 'You have a session coming up',
    body: 'It starts within 24 hours. Open the app to see when.',
    usefulFor: 23 * HOUR,
  },
  reminder_15m: {
    title: 'Your session starts soon',
    body: 'It starts within 15 minutes. Open the app to join.',
    usefulFor: 15 * MINUTE,
  },
  note_posted: {
    title: 'There is a new session note',
    body: 'Open the app to read it.',
    usefulFor: 7 * DAY,
  },
  note_corrected: news('A session note was corrected', 'Open the app to read it.'),
  therapist_applied: news('A therapist has applied', 'Open the app to review their profile.'),
  badge_needs_check: news(
    'A verified badge needs checking again',
    'Open the app to see what the therapist has changed.',
  ),
  therapist_approved: news(
    'The school has approved your profile',
    'Families can book your weekly hours.',
  ),
  therapist_rejected: news('The school has not approved your profile', 'Open the app to read why.'),
  therapist_suspended: news('The school has suspended your account', 'Open the app to read more.'),
  badge_given: news('You have the verified badge', 'Families see it on your profile.'),
  badge_removed: news(
    'Your verified badge was removed',
    'Open the app to ask the school about it.',
  ),
  booking_suspended: news(
    'The school has paused booking for your account',
    'Open the app to write to the school.',
  ),
  booking_restored: news('You can book sessions again', 'Open the app to choose a time.'),
  ticket_answered: {
    title: 'The school has replied',
    body: 'Open the app to read the reply.',
    usefulFor: 7 * DAY,
  },
  password_link_made: {
    title: 'The school made a password link for your account',
    body: 'If you did not ask for one, tell the school at once.',
    usefulFor: 7 * DAY,
  },
  address_freed: {
    title: 'The school changed the email address of your account',
    body: 'Open the app to give your own address.',
    usefulFor: 7 * DAY,
  },
  ticket_waiting: {
    title: 'A support ticket needs a reply',
    body: 'Open the app to read it.',
    usefulFor: 3 * DAY,
  },
  deletion_requested: {
    title: 'Someone asked for their data to be deleted',
    body: 'Open the app to complete the request within 30 days.',
    usefulFor: 7 * DAY,
  },
};
