import { schoolRoutes } from '../../../src/types/school';
import type { Feature } from '../Feature';
import { processorsOf } from './processorsOf';

export const schoolFeature: Feature = ({ providers, settings, serve }) => {
  serve(schoolRoutes.school, async () => ({
    email: Boolean(providers.mailer),
    push: Boolean(providers.pusher),
    processors: processorsOf(settings),
  }));
};
