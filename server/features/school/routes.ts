import { schoolRoutes } from '../../../src/types/school';
import type { Feature } from '../../platform/Feature';

export const schoolFeature: Feature = ({ providers, serve }) => {
  serve(schoolRoutes.school, async () => ({
    email: Boolean(providers.mailer),
    push: Boolean(providers.pusher),
  }));
};
