import { childRoutes } from '../types/children';
import { api, read, write, type Tag } from './api';
import { withSaved } from './offline/withSaved';

/** All that changes when a child goes or comes back. */
export const CHILD_TAGS: Tag[] = [
  'Bookings',
  'Children',
  'Deletions',
  'Files',
  'Notes',
  'Notifications',
  'Slots',
];

export const childrenApi = api.injectEndpoints({
  endpoints: (build) => ({
    children: read(build, () => childRoutes.children, ['Children']),
    child: read(build, () => childRoutes.child, ['Children']),
    addChild: write(build, () => childRoutes.addChild, ['Children']),
    editChild: write(build, () => childRoutes.editChild, ['Children', 'Bookings', 'Notes']),
    deleteChild: write(build, () => childRoutes.deleteChild, CHILD_TAGS),
    addGoal: write(build, () => childRoutes.addGoal, ['Children', 'Notes']),
    editGoal: write(build, () => childRoutes.editGoal, ['Children', 'Notes']),
  }),
});

export const {
  useAddChildMutation,
  useEditChildMutation,
  useDeleteChildMutation,
  useAddGoalMutation,
  useEditGoalMutation,
} = childrenApi;

export const useChildrenQuery = withSaved(
  childrenApi.useChildrenQuery,
  ({ children }) => children && { items: children },
);

export const useChildQuery = withSaved(childrenApi.useChildQuery, ({ children }, { params }) =>
  children?.find(({ id }) => id === params.id),
);
