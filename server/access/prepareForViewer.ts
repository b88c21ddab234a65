import type { Placeholder } from 'drizzle-orm';
import { anyoneSignedIn } from '../../src/types/route';
import type { Db, Tx } from '../platform/database/Db';
import { prepareSelect, type Given, type Select } from '../platform/database/prepare';
import type { Caller } from './Caller';
import type { Viewer } from './visibility';

/** Prepares a query once for each audience, since each sees rows under a condition of its own. */
export function prepareForViewer<Values extends object, Row>(
  build: (db: Db, viewer: Viewer, given: Given<Values>) => Select<Row>,
): (db: Db | Tx, caller: Caller, values: Values) => Promise<Row[]> {
  const queries = new Map(
    anyoneSignedIn.map((audience) => [
      audience,
      prepareSelect<Values, Row>((db, given) => {
        const { viewerId } = given as { viewerId?: Placeholder };
        return build(db, { audience, id: viewerId! }, given);
      }),
    ]),
  );
  return (db, { id, audience }, values) => queries.get(audience)!(db, { ...values, viewerId: id });
}
