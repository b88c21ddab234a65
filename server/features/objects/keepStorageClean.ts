import { HOUR, MINUTE } from '../../../src/rules/time';
import type { Feature } from '../../platform/Feature';
import { sweepObjects } from './sweepObjects';
import { OBJECT_HOLD, sweepNow } from './withNewObject';

export const keepStorageClean: Feature = (context) => {
  const { api, every, providers } = context;
  every(MINUTE, 'removing stored files', () => sweepObjects(context));
  // The sweep of a crashed upload may run on another machine than the one that holds its bytes.
  every(HOUR, 'removing abandoned uploads', () => providers.storage.removeAbandoned(OBJECT_HOLD));

  // Any deletion may cascade to files, and their bytes should be gone when it is confirmed.
  api.addHook('onSend', (request, reply, payload, done) => {
    if (request.method !== 'DELETE' || reply.statusCode >= 300) return done(null, payload);
    void sweepNow(context).then(() => done(null, payload));
  });

  api.addHook('onClose', () => providers.storage.close());
};
