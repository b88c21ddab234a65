import { HOUR, MINUTE } from '../../../src/rules/time';
import type { Feature } from '../../platform/Feature';
import { sweepObjects } from './sweepObjects';
import { OBJECT_HOLD } from './withNewObject';

export const keepStorageClean: Feature = (context) => {
  const { api, every, providers } = context;
  every(MINUTE, 'removing stored files', () => sweepObjects(context));
  // The sweep of a crashed upload may run on another machine than the one that holds its bytes.
  every(HOUR, 'removing abandoned uploads', () => providers.storage.removeAbandoned(OBJECT_HOLD));

  api.addHook('onClose', () => providers.storage.close());
};
