import { openApiRoutes } from '../../../src/types/openApi';
import { defineFeature } from '../Feature';
import { describeApi } from './describeApi';

export const openApiFeature = defineFeature({ openApi: openApiRoutes }, ({ api, contract }) => {
  const { path, access } = openApiRoutes.openApi;
  // It is large and anyone may ask, so it is made and serialised only once.
  let document: Buffer | undefined;
  api.get(path, { config: { access } }, (_request, reply) => {
    document ??= Buffer.from(JSON.stringify(describeApi(contract)));
    return reply.type('application/json; charset=utf-8').send(document);
  });
});
