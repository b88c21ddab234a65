import { sql } from 'drizzle-orm';
import { healthRoutes } from '../../../src/types/health';
import type { Feature } from '../Feature';
import { Refusal } from '../../platform/Refusal';
import { watchDisks } from './watchDisks';

export const healthFeature: Feature = (context) => {
  const { db, serve } = context;
  const canStore = watchDisks(context);

  serve(healthRoutes.health, async () => {
    if (!(await canStore())) throw new Refusal('unavailable', 'The server cannot store anything.');
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
};
