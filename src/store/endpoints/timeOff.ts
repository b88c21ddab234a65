import { timeOffRoutes } from '../../types/timeOff';
import { api, read, write } from './api';

export const {
  useMyTimeOffQuery,
  useAddTimeOffMutation,
  useCancelForTimeOffMutation,
  useRemoveTimeOffMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    myTimeOff: read(build, timeOffRoutes.myTimeOff, ['timeOff', 'bookings']),
    addTimeOff: write(build, timeOffRoutes.addTimeOff, ['timeOff', 'slots']),
    cancelForTimeOff: write(build, timeOffRoutes.cancelForTimeOff, ['bookings', 'children']),
    removeTimeOff: write(build, timeOffRoutes.removeTimeOff, ['timeOff', 'slots']),
  }),
});
