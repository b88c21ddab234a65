import { availabilityRoutes } from '../../../src/types/availability';
import { defineFeature } from '../Feature';
import { saveWeeklyHours, weeklyHoursOf } from './weeklyHours';

export const availabilityFeature = defineFeature(
  { availability: availabilityRoutes },
  ({ db, serve }) => {
    serve(availabilityRoutes.myAvailability, ({ caller }) => weeklyHoursOf(db, caller.id));

    serve(availabilityRoutes.saveAvailability, ({ caller, body }) =>
      db.transaction((tx) => saveWeeklyHours(tx, caller.id, body)),
    );
  },
);
