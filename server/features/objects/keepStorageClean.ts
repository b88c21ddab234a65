import { MINUTE } from '../../../src/rules/time';
import type { Feature } from '../../platform/Feature';
import { sweepObjects } from './sweepObjects';
import { sweepNow } from './withNewObject';

export const keepStorageClean: Feature = (context) => {
  const { api, every, providers } = context;
  every(MINUTE, 'removing stored files', () => sweepObjects(context));

  // Any deletion may cascade to files, and their bytes should be gone when it is confirmed.
  api.addHook('onSend', (request, reply, payload, done) => {
    if (request.method !== 'DELETE' || reply.statusCode >= 300) return done(null, payload);
    void sweepNow(context).then(() => done(null, payload));
  });

  api.addHook('onClose', () => providers.storage.close());
};
