import moment, { type MomentZone } from 'moment-timezone';
import type { AvailabilityBlock, Slot } from '../types/availability';
import type { DayRange } from '../types/timeOff';
import { DAY, HOUR, MINUTE } from './time';

export const BOOKING_NOTICE = 12 * HOUR;
export const BOOKING_HORIZON = 14 * DAY;

/** Milliseconds since 1970, from `start` up to but not including `end`. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface Schedule {
  /** Weekly hours that share one zone and do not overlap, in any order. */
  blocks: readonly AvailabilityBlock[];
  sessionMinutes: number;
  /** The length of a session that is being moved. Starts still step by `sessionMinutes`. */
  movedMinutes?: number;
  /** Times that are taken, in any order. */
  busy?: readonly TimeRange[];
  /** Days in the blocks' zone that offer nothing, in any order. */
  timeOff?: readonly DayRange[];
  now: number;
}

const zoneNames = new Set(moment.tz.names());

/** True for IANA names, old ones such as `Asia/Calcutta` included. */
export function isKnownZone(name: string): boolean {
  return zoneNames.has(name);
}

export const overlap = (a: TimeRange, b: TimeRange): boolean => a.start < b.end && b.start < a.end;

export const timeOfSession = ({ startAt, endAt }: Slot): TimeRange => ({
  start: Date.parse(startAt),
  end: Date.parse(endAt),
});

/** From the start of the first day to the end of the last, as the zone's clock has them. */
export function timeOfDays({ firstDay, lastDay }: DayRange, timezone: string): TimeRange {
  const instantOf = wallClock(zoneNamed(timezone), Date.parse(firstDay) - DAY);
  return { start: instantOf(Date.parse(firstDay)), end: instantOf(Date.parse(lastDay) + DAY) };
}

export const dateIn = (timezone: string, instant: number): string =>
  moment.tz(instant, timezone).format('YYYY-MM-DD');

export const lengthOf = ({ sessionMinutes, movedMinutes }: Schedule): number =>
  (movedMinutes ?? sessionMinutes) * MINUTE;

/** The open times, in order. */
export function openSlots(schedule: Schedule): Slot[] {
  const length = lengthOf(schedule);
  const toIso = isoFormatter();
  return openStarts(schedule).map((start) => ({
    startAt: toIso(start),
    endAt: toIso(start + length),
  }));
}

export function isOfferedStart(schedule: Schedule, start: number): boolean {
  return openStarts(schedule).includes(start);
}

function zoneNamed(name: string): MomentZone {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  return zone;
}

const THURSDAY = 4; // The weekday of 1 January 1970.

function openStarts(schedule: Schedule): number[] {
  const { blocks, sessionMinutes, busy = [], timeOff = [], now } = schedule;
  if (!blocks[0]) return [];
  const { timezone } = blocks[0];

  const length = lengthOf(schedule);
  const step = sessionMinutes * MINUTE;
  const earliest = now + BOOKING_NOTICE;
  const horizon = now + BOOKING_HORIZON;
  // No zone is a whole day from UTC, so a day's margin covers every local date in the window.
  const firstDay = Math.floor(earliest / DAY) - 1;
  const lastDay = Math.floor(horizon / DAY) + 1;
  const instantOf = wallClock(zoneNamed(timezone), (firstDay - 1) * DAY);
  const hours = [...blocks].sort((a, b) => a.startMinute - b.startMinute);
  const daysOff = timeOff.map((days) => timeOfDays(days, timezone));
  const taken = [...busy, ...daysOff].sort((a, b) => a.start - b.start);

  const starts: number[] = [];
  let nextTaken = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    const weekday = (day + THURSDAY) % 7;
    for (const block of hours) {
      if (block.weekday !== weekday) continue;
      const opens = instantOf(day * DAY + block.startMinute * MINUTE);
      const closes = instantOf(day * DAY + block.endMinute * MINUTE);
      for (let start = opens; start + length <= closes && start < horizon; start += step) {
        if (start < earliest) continue;
        while (nextTaken < taken.length && taken[nextTaken]!.end <= start) nextTaken++;
        if (nextTaken === taken.length || taken[nextTaken]!.start >= start + length) {
          starts.push(start);
        }
      }
    }
  }
  return starts;
}

/**
 * Turns a wall-clock time after `since` into the first instant at which the zone's clock shows
 * that time or later. Where 02:00 jumps to 03:00, 02:30 is the moment of the jump; where 01:30
 * comes twice, it is the first.
 */
function wallClock({ untils, offsets }: MomentZone, since: number): (wall: number) => number {
  const firstPeriod = untils.findIndex((until) => until > since);
  return (wall) => {
    // A zone's last period lasts until Infinity, which ends the loop.
    for (let period = firstPeriod; ; period++) {
      const instant = wall + offsets[period]! * MINUTE;
      if (instant < untils[period]!) return Math.max(instant, untils[period - 1] ?? instant);
    }
  };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const timesOfDay = Array.from(
  { length: DAY / MINUTE },
  (_, minute) => `T${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}:00.000Z`,
);

/** `toISOString` for whole minutes. Calling that for each slot costs more than finding them. */
function isoFormatter(): (instant: number) => string {
  let lastDay = NaN;
  let date = '';
  return (instant) => {
    const day = Math.floor(instant / DAY);
    if (day !== lastDay) {
      const at = new Date(instant);
      lastDay = day;
      date = `${at.getUTCFullYear()}-${twoDigits(at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
    }
    return date + timesOfDay[(instant - day * DAY) / MINUTE]!;
  };
}
