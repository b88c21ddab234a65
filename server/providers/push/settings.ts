import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

const keyFile = z.object({
  project_id: z.string().regex(/^[a-z\d][a-z\d.:-]*$/),
  client_email: z.email(),
  private_key: z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
});
export type ServiceAccount = z.infer<typeof keyFile>;

const serviceAccount = z.string().transform((path, context) => {
  try {
    return keyFile.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    context.addIssue('must be the path of a readable JSON key of a Firebase service account.');
    return z.NEVER;
  }
});

export const pushSettings = z
  .object({ FIREBASE_SERVICE_ACCOUNT: serviceAccount.optional() })
  .transform((given): { firebase?: ServiceAccount } =>
    given.FIREBASE_SERVICE_ACCOUNT ? { firebase: given.FIREBASE_SERVICE_ACCOUNT } : {},
  );
