import { deletionRoutes as routes } from '../../../src/types/deletion';
import { anyParent, anyTherapist, type Row } from '../Row';

const mayAsk = [...anyParent, ...anyTherapist];

export const rows: Row[] = [
  { route: routes.requestDeletion, allowed: mayAsk },
  { route: routes.withdrawDeletion, allowed: mayAsk },
  { route: routes.deletions, allowed: ['admin'] },
  {
    route: routes.completeDeletion,
    allowed: ['admin'],
    async input({ school }) {
      const { id } = await school.call(await school.parent(), routes.requestDeletion);
      return { params: { userId: id } };
    },
  },
];
