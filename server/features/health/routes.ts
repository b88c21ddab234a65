import { sql } from 'drizzle-orm';
import { healthRoutes } from '../../../src/types/health';
import type { Feature } from '../../platform/Feature';

export const healthFeature: Feature = ({ db, serve }) => {
  serve(healthRoutes.health, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
};
