import { therapistRoutes as routes } from '../../../src/types/therapists';
import { sampleProfile } from '../../support/builders';
import { anyParent, anyTherapist, theTherapist, type Row } from '../Row';

export const rows: Row[] = [
  { route: routes.myProfile, allowed: anyTherapist },
  { route: routes.saveProfile, allowed: anyTherapist, input: () => ({ body: sampleProfile }) },
  { route: routes.findTherapists, allowed: anyParent },
  { route: routes.therapist, allowed: anyParent, input: theTherapist },
  { route: routes.allTherapists, allowed: ['admin'] },
  { route: routes.therapistForReview, allowed: ['admin'], input: theTherapist },
  {
    route: routes.reviewTherapist,
    allowed: ['admin'],
    input: (world) => ({ ...theTherapist(world), body: { status: 'approved' } }),
  },
];
