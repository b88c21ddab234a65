import { schoolRoutes } from '../../../src/types/school';
import { defineFeature } from '../Feature';
import { processorsOf } from './processorsOf';

export const schoolFeature = defineFeature({ school: schoolRoutes }, (context) => {
  const { providers, settings, serve } = context;

  serve(schoolRoutes.school, async () => ({
    email: Boolean(providers.mailer),
    push: Boolean(providers.pusher),
    processors: processorsOf(settings),
  }));
});
