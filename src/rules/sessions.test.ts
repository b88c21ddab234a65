import fc from 'fast-check';
import { expect, test } from 'vitest';
import { t } from '../locales/messages';
import { bookingStatuses } from '../types/bookings';
import {
  canCancel,
  canJoin,
  canReschedule,
  canWriteNote,
  isNoteDue,
  isOver,
  isShortNotice,
  statusAt,
} from './sessions';
import { DAY, HOUR, MINUTE } from './time';

// Whole minutes, give or take a millisecond, so that runs land on each side of every boundary.
const moments = fc
  .record({
    start: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
    minutes: fc.constantFrom(30, 45, 60),
    status: fc.constantFrom(...bookingStatuses),
    minutesIn: fc.oneof(
      fc.constantFrom(-1440, -10, 0, 15, 45, 60, 75),
      fc.integer({ min: -3000, max: 200 }),
    ),
    nudge: fc.integer({ min: -1, max: 1 }),
    joined: fc.constantFrom([true, false], [false, true], [true, true]),
  })
  .map(({ start, minutes, status, minutesIn, nudge, joined }) => ({
    session: {
      status,
      outcome: status === 'completed' ? 'held' : null,
      parentJoined: status === 'in_call' && joined[0],
      therapistJoined: status === 'in_call' && joined[1],
      startAt: new Date(start).toISOString(),
      endAt: new Date(start + minutes * MINUTE).toISOString(),
    },
    length: minutes * MINUTE,
    elapsed: minutesIn * MINUTE + nudge,
    now: start + minutesIn * MINUTE + nudge,
  }));

const always = (check) => fc.assert(fc.property(moments, check), { seed: 1, numRuns: 2000 });

test('a session that is not cancelled opens 10 minutes early and closes 15 minutes late', () => {
  always(({ session, length, elapsed, now }) => {
    const isInWindow = elapsed >= -10 * MINUTE && elapsed <= length + 15 * MINUTE;
    expect(canJoin(session, now).allowed).toBe(isInWindow && session.status !== 'cancelled');
    expect(isOver(session, now)).toBe(elapsed > 0 && !isInWindow);
  });
});

test('a therapist can cancel whatever was not held; a parent needs 24 hours too', () => {
  always(({ session, elapsed, length, now }) => {
    const attended = session.parentJoined && session.therapistJoined && elapsed >= length;
    const isOpen = !['completed', 'cancelled'].includes(session.status) && !attended;
    expect(canCancel(session, 'therapist', now).allowed).toBe(isOpen);
    expect(canCancel(session, 'parent', now).allowed).toBe(isOpen && elapsed <= -24 * HOUR);
    expect(isShortNotice(session.startAt, now)).toBe(elapsed > -24 * HOUR);
  });
});

test('a note needs a session that has begun, for 90 days', () => {
  always(({ session, elapsed, now }) => {
    const hasBegun = elapsed >= 0 || (session.parentJoined && session.therapistJoined);
    const { allowed } = canWriteNote(session, now);
    expect(allowed).toBe(hasBegun && session.status !== 'cancelled');
    if (allowed) expect(canWriteNote(session, now + DAY).allowed).toBe(true);
    expect(canWriteNote(session, now + 94 * DAY).allowed).toBe(false);
  });
});

test('every refusal is a sentence', () => {
  always(({ session, now }) => {
    for (const verdict of [
      canJoin(session, now),
      canCancel(session, 'parent', now),
      canWriteNote(session, now),
    ]) {
      if (!verdict.allowed) expect(t(verdict.reason)).toMatch(/^[A-Z].+\.$/);
    }
  });
});

test('only a booked session can be moved, and only until 24 hours before', () => {
  always(({ session, elapsed, now }) => {
    expect(canReschedule(session, now).allowed).toBe(
      session.status === 'booked' && elapsed <= -DAY,
    );
  });
});

test('only a session that nobody joined becomes no_show, 15 minutes after its start', () => {
  always(({ session, elapsed, now }) => {
    const missed = session.status === 'booked' && elapsed >= 15 * MINUTE;
    expect(statusAt(session, now)).toBe(missed ? 'no_show' : session.status);
  });
});

test('becoming no_show changes nothing that anyone may do', () => {
  always(({ session, now }) => {
    const shown = { ...session, status: statusAt(session, now) };
    for (const rule of [canJoin, canWriteNote, canReschedule, isNoteDue]) {
      expect(rule(shown, now)).toEqual(rule(session, now));
    }
    expect(canCancel(shown, 'therapist', now)).toEqual(canCancel(session, 'therapist', now));
  });
});

test('a note is due from the end of a session that has none, and can then be written', () => {
  always(({ session, elapsed, length, now }) => {
    const due = elapsed >= length && !['completed', 'cancelled'].includes(session.status);
    expect(isNoteDue(session, now)).toBe(due);
    if (due) expect(canWriteNote(session, now).allowed).toBe(true);
  });
});
