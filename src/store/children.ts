import { childRoutes } from '../types/children';
import { api, read, write } from './api';
import { withSaved } from './offline/withSaved';

export const childrenApi = api.injectEndpoints({
  endpoints: (build) => ({
    children: read(build, () => childRoutes.children, ['Children']),
    child: read(build, () => childRoutes.child, ['Children']),
    addChild: write(build, () => childRoutes.addChild, ['Children']),
    editChild: write(build, () => childRoutes.editChild, ['Children', 'Bookings', 'Notes']),
    deleteChild: write(build, () => childRoutes.deleteChild, ['Children', 'Bookings']),
  }),
});

export const { useAddChildMutation, useEditChildMutation, useDeleteChildMutation } = childrenApi;

export const useChildrenQuery = withSaved(
  childrenApi.useChildrenQuery,
  ({ children }) => children && { items: children },
);

export const useChildQuery = withSaved(childrenApi.useChildQuery, ({ children }, { params }) =>
  children?.find(({ id }) => id === params.id),
);
