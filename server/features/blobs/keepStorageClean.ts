import { HOUR, MINUTE } from '../../../src/rules/time';
import { defineFeature } from '../Feature';
import { removeUnusedBlobs } from './removeUnusedBlobs';
import { BLOB_HOLD } from './withNewBlob';

export const keepStorageClean = defineFeature({}, (context) => {
  const { api, every, providers } = context;
  every(MINUTE, 'removing stored files', () => removeUnusedBlobs(context));
  // The sweep of a crashed upload may run on another machine than the one that holds its bytes.
  every(HOUR, 'removing abandoned uploads', () => providers.storage.removeAbandoned(BLOB_HOLD));

  api.addHook('onClose', () => providers.storage.close());
});
