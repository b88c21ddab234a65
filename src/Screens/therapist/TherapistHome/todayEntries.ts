import { localDate } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { isOver, isSettled } from '../../../rules/sessions';
import type { Booking } from '../../../types/bookings';

export type Entry = { key: string } & (
  { kind: 'heading' } | { kind: 'session'; booking: Booking } | { kind: 'day'; sessions: Booking[] }
);

const cards = (bookings: Booking[]): Entry[] =>
  bookings.map((booking) => ({ kind: 'session', key: booking.id, booking }));

const under = (heading: string, entries: Entry[]): Entry[] =>
  entries.length ? [{ kind: 'heading', key: heading }, ...entries] : [];

function days(bookings: Booking[]): Entry[] {
  const byDate = new Map<string, Booking[]>();
  for (const booking of bookings) {
    const date = localDate(booking.startAt);
    byDate.set(date, [...(byDate.get(date) ?? []), booking]);
  }
  return [...byDate].map(([key, sessions]) => ({ kind: 'day', key, sessions }));
}

/** The rows of Today, with what needs the therapist soonest at the top. */
export function todayEntries(bookings: Booking[], notesDue: Booking[], now: number): Entry[] {
  const date = localDate(now);
  const toCome: Booking[] = [];
  const over: Booking[] = [];
  const cancelled: Booking[] = [];
  const later: Booking[] = [];
  for (const booking of bookings) {
    const day = localDate(booking.startAt);
    if (day < date && isOver(booking, now)) continue;
    if (booking.status === 'cancelled') {
      // Their own cancellations are no news, and a holiday makes dozens.
      if (booking.cancelledBy !== booking.therapistId) cancelled.push(booking);
    } else if (day > date) later.push(booking);
    else (isOver(booking, now) ? over : toCome).push(booking);
  }
  const today = [...toCome, ...over];
  const olderNotes = notesDue.filter(({ id }) => !today.some((booking) => booking.id === id));

  const entries = [
    ...under(t("Today's sessions"), cards(toCome)),
    ...under(t('Earlier today'), cards(over.sort((a, b) => +isSettled(a) - +isSettled(b)))),
    ...under(t('Earlier notes to write'), cards(olderNotes)),
    ...under(t('Newly cancelled'), cards(cancelled)),
    ...under(t('Coming up'), days(later)),
  ];
  const freeToday = entries.length > 0 && today.length === 0;
  return freeToday ? [{ kind: 'heading', key: t('No sessions today') }, ...entries] : entries;
}
