import { sql } from 'drizzle-orm';
import { msg } from '../../../src/locales/messages';
import { healthRoutes } from '../../../src/types/health';
import { Refusal } from '../../platform/Refusal';
import { defineFeature } from '../Feature';
import { watchDisks } from './watchDisks';

export const healthFeature = defineFeature({ health: healthRoutes }, (context) => {
  const { db, serve } = context;
  const canStore = watchDisks(context);

  serve(healthRoutes.health, async () => {
    if (!(await canStore()))
      throw new Refusal('unavailable', msg('The server cannot store anything.'));
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
});
