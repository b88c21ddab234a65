import { uses24HourClock } from 'react-native-localize';
import * as z from 'zod';
import { clockLabel, deviceZone } from '../../../components/wording/times';
import { readTypedTime } from '../../../rules/typedTime';
import { weeklyHours, type AvailabilityBlock } from '../../../types/availability';

const typedTime = z.string().transform((typed, context) => {
  const reading = readTypedTime(typed, uses24HourClock());
  if ('minute' in reading) return reading.minute;
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
});

/** Times as they are typed, checked by the same rules as on the server. */
export const hoursForm = z
  .object({
    timezone: z.string(),
    blocks: z.array(
      z.object({
        weekday: z.number(),
        startMinute: typedTime,
        // Midnight ends a day, where it would begin one.
        endMinute: typedTime.transform((minute) => minute || 1440),
      }),
    ),
  })
  .transform(({ timezone, blocks }) => ({
    blocks: blocks.map((block) => ({ ...block, timezone })),
  }))
  .pipe(z.object({ blocks: weeklyHours }));

export type HoursValues = z.input<typeof hoursForm>;

export const toHoursValues = (blocks: AvailabilityBlock[]): HoursValues => ({
  timezone: blocks[0]?.timezone ?? deviceZone(),
  blocks: blocks.map(({ weekday, startMinute, endMinute }) => ({
    weekday,
    startMinute: clockLabel(startMinute),
    endMinute: clockLabel(endMinute),
  })),
});
