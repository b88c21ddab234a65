import { accountRoutes } from '../../../src/types/accounts';
import { availabilityRoutes } from '../../../src/types/availability';
import { bookingRoutes } from '../../../src/types/bookings';
import { callRoutes } from '../../../src/types/calls';
import { childRoutes } from '../../../src/types/children';
import { deletionRoutes } from '../../../src/types/deletion';
import { fileRoutes, photoRoutes } from '../../../src/types/files';
import { healthRoutes } from '../../../src/types/health';
import { noteRoutes } from '../../../src/types/notes';
import { notificationRoutes } from '../../../src/types/notifications';
import { openApiRoutes } from '../../../src/types/openApi';
import { schoolRoutes } from '../../../src/types/school';
import { staffRoutes } from '../../../src/types/staff';
import { therapistRoutes } from '../../../src/types/therapists';
import { ticketRoutes } from '../../../src/types/tickets';
import { timeOffRoutes } from '../../../src/types/timeOff';
import type { Routes } from '../../../src/types/route';
import { SIGNALLING_PATH } from '../../../src/types/signalling';

const socketRoutes: Routes = {
  signalling: {
    method: 'GET',
    path: SIGNALLING_PATH,
    summary: "A call's WebSocket; its first message carries the token from joining",
    access: 'public',
    status: 101,
  },
};

/** Every route, under the heading that the document gives it. A test fails if one is missing. */
export const contract: Record<string, Routes> = {
  account: accountRoutes,
  availability: availabilityRoutes,
  booking: bookingRoutes,
  call: { ...callRoutes, ...socketRoutes },
  child: childRoutes,
  deletion: deletionRoutes,
  file: fileRoutes,
  photo: photoRoutes,
  health: healthRoutes,
  note: noteRoutes,
  notification: notificationRoutes,
  openApi: openApiRoutes,
  school: schoolRoutes,
  staff: staffRoutes,
  therapist: therapistRoutes,
  ticket: ticketRoutes,
  timeOff: timeOffRoutes,
};
