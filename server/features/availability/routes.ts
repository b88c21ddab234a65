import { availabilityRoutes } from '../../../src/types/availability';
import type { Feature } from '../Feature';
import { saveWeeklyHours, weeklyHoursOf } from './weeklyHours';

export const availabilityFeature: Feature = ({ db, serve }) => {
  serve(availabilityRoutes.myAvailability, ({ caller }) => weeklyHoursOf(db, caller.id));

  serve(availabilityRoutes.saveAvailability, ({ caller, body }) =>
    db.transaction((tx) => saveWeeklyHours(tx, caller.id, body)),
  );
};
