import { availabilityRoutes as routes } from '../../../src/types/availability';
import { everyDay } from '../../support/builders';
import { anyTherapist, parentsAndApproved, theTherapist, type Row } from '../Row';

export const rows: Row[] = [
  { route: routes.myAvailability, allowed: anyTherapist },
  {
    route: routes.saveAvailability,
    allowed: anyTherapist,
    input: () => ({ body: { blocks: everyDay() } }),
  },
  { route: routes.slots, allowed: parentsAndApproved, input: theTherapist },
];
