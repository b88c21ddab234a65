import { openSlots } from '../../../src/rules/slots';
import { availabilityRoutes } from '../../../src/types/availability';
import type { Feature } from '../../platform/Feature';
import { bookingFor } from '../bookings/records';
import { childFor } from '../children/records';
import { scheduleOf, timesOfChild } from './schedule';
import { saveWeeklyHours, weeklyHoursOf } from './weeklyHours';

export const availabilityFeature: Feature = ({ db, clock, serve }) => {
  serve(availabilityRoutes.myAvailability, ({ caller }) => weeklyHoursOf(db, caller.id));

  serve(availabilityRoutes.saveAvailability, ({ caller, body }) =>
    db.transaction((tx) => saveWeeklyHours(tx, caller.id, body)),
  );

  serve(availabilityRoutes.slots, async ({ caller, params, query }) => {
    const now = clock();
    const moving = query.moving ? await bookingFor(db, caller, query.moving, now) : undefined;
    const child = query.childId ? await childFor(db, caller, query.childId, now) : undefined;
    const childId = moving?.childId ?? child?.id;
    const schedule = await scheduleOf(db, params.id, now, moving);
    if (childId) schedule.busy.push(...(await timesOfChild(db, childId, now, moving)));
    return { items: openSlots(schedule) };
  });
};
