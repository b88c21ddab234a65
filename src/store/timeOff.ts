import { timeOffRoutes } from '../types/timeOff';
import { api, read, write } from './api';

export const {
  useMyTimeOffQuery,
  useAddTimeOffMutation,
  useCancelForTimeOffMutation,
  useRemoveTimeOffMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myTimeOff: read(build, () => timeOffRoutes.myTimeOff, ['TimeOff', 'Bookings']),
    addTimeOff: write(build, () => timeOffRoutes.addTimeOff, ['TimeOff', 'Slots']),
    cancelForTimeOff: write(build, () => timeOffRoutes.cancelForTimeOff, ['Bookings', 'Children']),
    removeTimeOff: write(build, () => timeOffRoutes.removeTimeOff, ['TimeOff', 'Slots']),
  }),
});
