import { childRoutes } from '../types/children';
import { api, read, write } from './api';

export const {
  useChildrenQuery,
  useChildQuery,
  useAddChildMutation,
  useEditChildMutation,
  useDeleteChildMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    children: read(build, childRoutes.children, ['Children']),
    child: read(build, childRoutes.child, ['Children']),
    addChild: write(build, childRoutes.addChild, ['Children']),
    editChild: write(build, childRoutes.editChild, ['Children', 'Bookings', 'Notes']),
    deleteChild: write(build, childRoutes.deleteChild, ['Children', 'Bookings']),
  }),
});
